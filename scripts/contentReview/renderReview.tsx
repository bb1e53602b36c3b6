import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Content } from '../../src/content/allContent';
import type { Checklist } from '../../src/content/schema';
import { lightColors } from '../../src/styles/colors';
import { isReleased, type VersionFile } from '../contentVersion';
import { Chapter } from './Chapter';
import { Cover } from './Cover';
import { countUnverified, listEntries } from './statistics';
import { Table } from './Table';

const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');
const FONT_WEIGHTS = { Medium: 400, Bold: 700 };

/** Maps a checklist id to the page on which its chapter starts. */
export type PageNumbers = Record<string, number>;

const getChapterTitle = (checklist: Checklist, index: number): string =>
  `${index + 1}. ${checklist.title}`;

const toCssString = (text: string): string =>
  `"${text.replace(/[^\w .,()-]/gu, character => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

/** Fonts are embedded, so that the HTML file can be sent on its own. */
const createStyleSheet = (content: Content, versionLabel: string): string =>
  [
    ...Object.entries(FONT_WEIGHTS).map(([name, weight]) => {
      const font = readFileSync(path.join(FONT_DIRECTORY, `Cairo-${name}.ttf`));
      return `@font-face { font-family: Cairo; font-weight: ${weight}; src: url(data:font/ttf;base64,${font.toString('base64')}); }`;
    }),
    ...Object.entries(lightColors).map(
      ([name, color]) => `:root { --${name}: ${color}; }`,
    ),
    readFileSync(path.join(__dirname, 'review.css'), 'utf8'),
    `@page { @bottom-left { content: ${toCssString(`OB Steady, ${versionLabel}`)}; } }`,
    ...content.checklists.map(
      (checklist, index) =>
        `#${checklist.id} { page: ${checklist.id}; } @page ${checklist.id} { @top-right { content: ${toCssString(getChapterTitle(checklist, index))}; } }`,
    ),
  ].join('\n');

export const renderReview = (
  content: Content,
  versionFile: VersionFile,
  pageNumbers: PageNumbers = {},
): string => {
  const versionLabel = isReleased(versionFile, content)
    ? `content version ${versionFile.contentVersion}`
    : 'unreleased draft';
  const markup = renderToStaticMarkup(
    <html lang="en-US">
      <head>
        <meta charSet="utf-8" />
        <title>{`OB Steady clinical content review, ${versionLabel}`}</title>
        <style>{createStyleSheet(content, versionLabel)}</style>
      </head>
      <body>
        <Cover content={content} versionLabel={versionLabel} />
        <section className="contents">
          <Table
            title="Contents"
            columns={{
              Checklist: 48,
              Group: 16,
              'Not seen in a source': 26,
              Page: 10,
            }}
          >
            {content.checklists.map((checklist, index) => (
              <tr key={checklist.id}>
                <td>
                  <a href={`#${checklist.id}`}>
                    {getChapterTitle(checklist, index)}
                  </a>
                </td>
                <td className="level">{checklist.category}</td>
                <td>{countUnverified(listEntries(checklist, content))}</td>
                <td>{pageNumbers[checklist.id]}</td>
              </tr>
            ))}
          </Table>
        </section>
        {content.checklists.map((checklist, index) => (
          <Chapter
            key={checklist.id}
            checklist={checklist}
            content={content}
            title={getChapterTitle(checklist, index)}
            versionLabel={versionLabel}
          />
        ))}
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
};
