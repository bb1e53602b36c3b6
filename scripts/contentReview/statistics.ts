import { listItems } from '../../src/content';
import type { Content } from '../../src/content/allContent';
import type { CareBundle, Checklist } from '../../src/content/schema';
import type { Entry } from './Table';

export const countUnverified = (entries: Entry[]): number =>
  entries.filter(entry => !entry.isSourceVerified).length;

export const listCareBundles = (
  checklist: Checklist,
  content: Content,
): CareBundle[] =>
  checklist.careBundleIds.flatMap(bundleId =>
    content.careBundles.filter(({ id }) => id === bundleId),
  );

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
  'Action items': checklists.flatMap(entry => entry.sections[0].items),
  'Consider items': checklists.flatMap(entry => entry.sections[1].items),
  Labs: checklists.flatMap(entry => entry.sections[2].items),
  Medications: checklists.flatMap(entry => entry.sections[3].items),
  Timers: checklists.flatMap(entry => entry.timers),
  'Bundle elements': careBundles.flatMap(bundle => bundle.elements),
});
