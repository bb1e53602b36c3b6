import { careBundles } from './careBundles';
import doseGroups from './doseGroups.json';
import { checklists } from './library';
import type { CareBundle, Checklist, DoseGroup } from './schema';

export interface Content {
  checklists: Checklist[];
  careBundles: CareBundle[];
  doseGroups: DoseGroup[];
}

/** Everything that a content version covers. For tests and scripts, not the app. */
export const allContent: Content = { checklists, careBundles, doseGroups };

export const listCareBundles = (
  checklist: Checklist,
  content: Content,
): CareBundle[] =>
  checklist.careBundleIds.flatMap(bundleId =>
    content.careBundles.filter(({ id }) => id === bundleId),
  );
