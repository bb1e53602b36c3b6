import { getSectionItems, listItems } from '../../src/content';
import { listCareBundles, type Content } from '../../src/content/allContent';
import type { Checklist } from '../../src/content/schema';
import type { Entry } from './Table';

export const countUnverified = (entries: Entry[]): number =>
  entries.filter(entry => !entry.isSourceVerified).length;

/** Every entry of a checklist's chapter that can carry the unverified mark. */
export const listEntries = (
  checklist: Checklist,
  content: Content,
): Entry[] => [
  ...checklist.recognition,
  ...checklist.stages,
  ...listItems(checklist),
  ...checklist.timers,
  ...listCareBundles(checklist, content).flatMap(bundle => bundle.elements),
];

export const groupEntriesByKind = ({
  checklists,
  careBundles,
}: Content): Record<string, Entry[]> => ({
  'Recognition criteria': checklists.flatMap(entry => entry.recognition),
  Stages: checklists.flatMap(entry => entry.stages),
  'Action items': checklists.flatMap(entry => getSectionItems(entry).action),
  'Consider items': checklists.flatMap(
    entry => getSectionItems(entry).consider,
  ),
  Labs: checklists.flatMap(entry => getSectionItems(entry).lab),
  Medications: checklists.flatMap(entry => getSectionItems(entry).medication),
  Timers: checklists.flatMap(entry => entry.timers),
  'Bundle elements': careBundles.flatMap(bundle => bundle.elements),
});
