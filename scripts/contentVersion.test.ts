import { createFixture } from '../src/content/validation/fixtures';
import { isReleased, recordRelease } from './contentVersion';

const { content } = createFixture();
const released = recordRelease(
  { contentVersion: '', contentHashes: {} },
  '2027.1',
  content,
);

const editContent = mutate => {
  const fixture = createFixture();
  mutate(fixture);
  return fixture.content;
};
const editedContent = editContent(({ row }) => (row.medication.dose = '2 g'));

test('released content matches its version', () => {
  expect(isReleased(released, content)).toBe(true);
});

test.each([
  ['a dose', ({ row }) => (row.medication.dose = '2 g')],
  [
    'a dose group',
    fixture => (fixture.content.doseGroups[0].maximumDoseCount = 3),
  ],
  ['a care bundle', fixture => fixture.content.careBundles[0].elements.pop()],
])('a change to %s no longer matches the version', (_name, mutate) => {
  expect(isReleased(released, editContent(mutate))).toBe(false);
});

test('changed content is released under a new version', () => {
  expect(
    isReleased(recordRelease(released, '2027.2', editedContent), editedContent),
  ).toBe(true);
});

test('the current version is refused for changed content', () => {
  expect(() => recordRelease(released, '2027.1', editedContent)).toThrow(
    "version '2027.1' is already recorded for different content",
  );
});

test('an earlier version is refused for changed content', () => {
  const latest = recordRelease(released, '2027.2', editedContent);
  expect(() => recordRelease(latest, '2027.1', editedContent)).toThrow(
    'already recorded',
  );
});

test('releasing unchanged content again changes nothing', () => {
  expect(recordRelease(released, '2027.1', content)).toEqual(released);
});

test.each(['', 'latest', '2027', '2027.01'])(
  "version '%s' is refused",
  version => {
    expect(() => recordRelease(released, version, content)).toThrow(
      'must be <year>.<number>',
    );
  },
);
