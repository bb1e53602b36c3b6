import { readFileSync, writeFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';
import glyphMap from '../src/components/common/glyphMap.json';
import { checklists } from '../src/content';

const FONT_PATH = 'src/assets/fonts/MaterialDesignIcons.ttf';
const GLYPH_MAP_PATH = 'src/components/common/glyphMap.json';

const font = createFont(readFileSync(FONT_PATH));
if (!('characterSet' in font)) {
  throw new Error(`${FONT_PATH} must be a single font, not a collection`);
}

const codePointsByName = new Map(
  font.characterSet.map(codePoint => [
    font.glyphForCodePoint(codePoint).name,
    codePoint,
  ]),
);

const getCodePoint = (iconName: string): number => {
  const codePoint = codePointsByName.get(iconName);
  if (codePoint === undefined) {
    throw new Error(`${FONT_PATH} has no glyph named '${iconName}'`);
  }
  return codePoint;
};

const iconNames = [
  ...Object.keys(glyphMap),
  ...checklists.map(checklist => checklist.icon),
  ...process.argv.slice(2),
].sort();
const entries = iconNames.map(iconName => [iconName, getCodePoint(iconName)]);

writeFileSync(
  GLYPH_MAP_PATH,
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
);
