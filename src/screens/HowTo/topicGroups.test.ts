import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TOPIC_GROUPS } from './topicGroups';

const SOURCE_DIRECTORY = join(__dirname, '../..');

const appSource = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(path => /\.tsx?$/.test(path) && !/HowTo|\.test\./.test(path))
  .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
  .join('\n');

const labels = new Set(
  TOPIC_GROUPS.flatMap(group => group.topics)
    .flatMap(topic => topic.steps)
    .flatMap(step => step.match(/(?<=\[).+?(?=\])/g) ?? []),
);

test.each([...labels])('another screen has the label "%s"', label => {
  // A string literal or JSX text, which may end in a value or "(optional)".
  const pattern = new RegExp(
    `['"\`>]\\s*${label}(\\s*['"\`<]|:? \\$| \\(optional)`,
  );
  expect(pattern.test(appSource)).toBe(true);
});
