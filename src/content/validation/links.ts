import { listCareBundles, type Content } from '../allContent';
import { CARDIAC_ARREST_ID, getSectionItems, listItems } from '../index';
import type { CareBundle, Checklist } from '../schema';
import {
  createChecklistRule,
  getCareBundlePath,
  listIds,
  reportViolationIf,
  type Rule,
} from './violations';

const listElements = (
  checklist: Checklist,
  content: Content,
): CareBundle['elements'] =>
  listCareBundles(checklist, content).flatMap(bundle => bundle.elements);

export const findBrokenLinks = createChecklistRule((checklist, content) => {
  const { action: actions, medication: medications } =
    getSectionItems(checklist);
  const checkableIds = listIds([...actions, ...medications]);
  const targetIdsByField = {
    relatedChecklistIds: listIds(content.checklists),
    careBundleIds: listIds(content.careBundles),
    careBundleElementIds: listIds(listElements(checklist, content)),
    referenceIds: listIds(checklist.references),
    stageId: listIds(checklist.stages),
    medicationItemIds: listIds(medications),
    doseGroupId: listIds(content.doseGroups),
    startItemIds: checkableIds,
    cancelItemIds: checkableIds,
  };
  const entries = [
    checklist,
    ...listItems(checklist),
    ...medications.map(({ id, medication }) => ({ id, ...medication })),
    ...checklist.timers,
  ];
  return entries.flatMap(entry => {
    const fields = new Map<string, unknown>(Object.entries(entry));
    return Object.entries(targetIdsByField).flatMap(([field, targetIds]) =>
      [fields.get(field) ?? []]
        .flat()
        .filter(id => !targetIds.includes(String(id)))
        .map(id => `${entry.id}: ${field} '${id}' does not resolve`),
    );
  });
});

export const findRedundantRelatedChecklists = createChecklistRule(checklist =>
  checklist.relatedChecklistIds
    .filter(
      id =>
        id === checklist.id ||
        (id === CARDIAC_ARREST_ID && checklist.patientType === 'maternal'),
    )
    .map(id => `relatedChecklistIds: '${id}' is this checklist or is implied`),
);

export const findUncoveredElements = createChecklistRule(
  (checklist, content) => {
    const coveredIds = listItems(checklist).flatMap(
      item => item.careBundleElementIds ?? [],
    );
    return listElements(checklist, content)
      .filter(
        ({ id, level }) => level === 'bedside' && !coveredIds.includes(id),
      )
      .map(({ id }) => `${id}: no item names this bedside element`);
  },
);

/** References lists the routine and unit elements of a checklist's bundles only. */
export const findUnusedCareBundles: Rule = content =>
  content.careBundles.flatMap(bundle =>
    reportViolationIf(
      !content.checklists.some(({ careBundleIds }) =>
        careBundleIds.includes(bundle.id),
      ),
      `${getCareBundlePath(bundle)}: ${bundle.id}: no checklist lists it in careBundleIds`,
    ),
  );
