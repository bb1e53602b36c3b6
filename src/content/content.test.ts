import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont } from 'fontkit';
import { isReleased } from '../../scripts/contentVersion';
import glyphMap from '../components/common/glyphMap.json';
import { allContent } from './allContent';
import distinctPurposes from './validation/distinctPurposes.json';
import * as labs from './validation/labs';
import * as links from './validation/links';
import * as medications from './validation/medications';
import * as structure from './validation/structure';
import * as text from './validation/text';
import * as timers from './validation/timers';
import versionFile from './version.json';

const listFiles = (directory, extension) =>
  readdirSync(path.join(__dirname, directory))
    .filter(name => name.endsWith(extension))
    .map(name => `${directory}/${name}`);

const contentFiles = ['checklists', 'careBundles'].flatMap(directory =>
  listFiles(directory, '.json'),
);
const fonts = listFiles('../assets/fonts', '.ttf')
  .map(fontPath => createFont(readFileSync(path.join(__dirname, fontPath))))
  .filter(font => font.postscriptName.startsWith('Cairo'));

const RULES = {
  'every file matches its schema': structure.findSchemaViolations,
  'every file is registered': structure.createRegistrationRule(contentFiles),
  'ids are unique': structure.findDuplicateIds,
  'icons exist and differ': structure.createIconRule(Object.keys(glyphMap)),
  'stages are used and in order': structure.findStageViolations,
  'links resolve': links.findBrokenLinks,
  'no related checklist is redundant': links.findRedundantRelatedChecklists,
  'every bedside element has an item': links.findUncoveredElements,
  'every care bundle is used': links.findUnusedCareBundles,
  'every timer can be answered': timers.findTimerViolations,
  'every answer item restarts or cancels its timer':
    timers.findTimerAnswerViolations,
  'every medication has a reference': medications.findUnreferencedMedications,
  'no linked action is repeatable': medications.findRepeatableLinkedActions,
  'every dose group is used and has a limit':
    medications.findDoseGroupViolations,
  'a regimen reads the same everywhere': medications.findRegimenConflicts,
  'a drug has one drugId': medications.findDrugIdConflicts,
  'a dose has one purpose text, unless declared distinct':
    medications.createSplitRegimenRule(distinctPurposes),
  'labs end in Pending and prompt only on options':
    labs.findLabOptionViolations,
  'lab ranges have no gap or overlap': labs.findLabRangeViolations,
  'notation is safe': text.findUnsafeNotation,
  'no drafting mark remains': text.findDraftingMarks,
  'every character exists in every font weight': text.createGlyphRule(
    codePoint => fonts.every(font => font.hasGlyphForCodePoint(codePoint)),
  ),
  'text fits its length limit': text.findLengthViolations,
};

describe('the shipped content', () => {
  test.each(Object.entries(RULES))('%s', (_name, findViolations) => {
    expect(findViolations(allContent)).toEqual([]);
  });

  test('has 30 checklists', () => {
    expect(allContent.checklists.length).toBe(30);
  });

  test('matches its version (after an edit: npm run release:content -- <version>)', () => {
    expect(isReleased(versionFile, allContent)).toBe(true);
  });
});
