import { listItems } from '../../src/content';
import { allContent } from '../../src/content/allContent';
import { createFixture } from '../../src/content/validation/fixtures';
import { recordRelease } from '../contentVersion';
import { renderReview } from './renderReview';

const UNRELEASED = { contentVersion: '2027.1', contentHashes: {} };
const MARK = 'Not seen in a source</strong>';

const getChapter = (html, checklistId) =>
  html.split(`<section id="${checklistId}">`)[1].split('</section>')[0];

const renderChapter = (mutate = _fixture => {}) => {
  const fixture = createFixture();
  mutate(fixture);
  return getChapter(renderReview(fixture.content, UNRELEASED), 'beta');
};

const escapeHtml = text =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#x27;');

describe('the shipped content', () => {
  const html = renderReview(allContent, UNRELEASED);

  test.each(allContent.checklists)('$title is printed whole', checklist => {
    const chapter = getChapter(html, checklist.id);
    const entries = [
      ...checklist.recognition,
      ...checklist.stages,
      ...listItems(checklist),
      ...checklist.sections[3].items.map(item => item.medication),
      ...checklist.timers,
      ...checklist.references,
      ...allContent.careBundles
        .filter(({ id }) => checklist.careBundleIds.includes(id))
        .flatMap(bundle => bundle.elements),
    ];
    const expectedTexts = entries
      .flatMap(Object.entries)
      .filter(([field]) => !/^(id|access|medication)$|Ids?$/.test(field))
      .flatMap(([, value]) =>
        typeof value === 'object' ? Object.values(value) : value,
      )
      .filter(value => typeof value === 'string');
    const text = chapter.replace(/<[^>]+>/g, '');

    expect(
      expectedTexts.filter(entry => !text.includes(escapeHtml(entry))),
    ).toEqual([]);
  });
});

test('a verified chapter has no mark', () => {
  expect(renderChapter()).not.toContain(MARK);
});

test.each([
  ['criterion', ({ checklist }) => checklist.recognition[0]],
  ['stage', ({ checklist }) => checklist.stages[0]],
  ['action', ({ action }) => action],
  ['consideration', ({ checklist }) => checklist.sections[1].items[0]],
  ['lab', ({ lab }) => lab],
  ['medication', ({ row }) => row],
  ['timer', ({ timer }) => timer],
  ['bundle element', ({ content }) => content.careBundles[0].elements[1]],
])('an unverified %s is marked', (_name, getEntry) => {
  expect(
    renderChapter(fixture => (getEntry(fixture).isSourceVerified = false)),
  ).toContain(MARK);
});

test.each([
  ['dose group limits', 'warns sooner than 30 minutes or past 2 doses'],
  ['an unrounded timer duration', '90 seconds'],
  ['the dose that checks an action', 'Checked by a dose of M1.'],
  ['the sources of a dose', 'Sources: 1'],
  ['source access', 'Read in full'],
  ['a sign-off', 'Sign-off: Example Emergency'],
])('a chapter shows %s', (_name, expected) => {
  expect(renderChapter()).toContain(expected);
});

test('markup in the content stays text', () => {
  const { content, checklist } = createFixture();
  checklist.title = '</style><b>"Title"';

  const html = renderReview(content, UNRELEASED);

  expect(html).not.toContain('<b>');
  expect(html).toContain(
    '<h2>2. &lt;/style&gt;&lt;b&gt;&quot;Title&quot;</h2>',
  );
});

test('released content is signed off under its version', () => {
  const { content } = createFixture();
  expect(
    renderReview(content, recordRelease(UNRELEASED, '2027.2', content)),
  ).toContain('Sign-off: Example Emergency, content version 2027.2');
});

test('content that differs from its version is labeled a draft', () => {
  expect(renderChapter()).toContain('unreleased draft');
});

test('the contents give the page of each chapter', () => {
  expect(
    renderReview(createFixture().content, UNRELEASED, { beta: 17 }),
  ).toMatch(/href="#beta".*?<td>17<\/td><\/tr>/);
});
