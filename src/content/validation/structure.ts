import * as v from 'valibot';
import { getSectionItems, listItems } from '../index';
import { careBundleSchema, checklistSchema, doseGroupSchema } from '../schema';
import {
  createChecklistRule,
  DOSE_GROUPS_PATH,
  getCareBundlePath,
  getChecklistPath,
  listIds,
  reportViolationIf,
  type Rule,
} from './violations';

const findSchemaIssues = (
  path: string,
  schema: v.GenericSchema,
  value: unknown,
): string[] =>
  (v.safeParse(schema, value).issues ?? []).map(
    issue => `${path}: ${v.getDotPath(issue)}: ${issue.message}`,
  );

export const findSchemaViolations: Rule = content => [
  ...content.checklists.flatMap(checklist =>
    findSchemaIssues(getChecklistPath(checklist), checklistSchema, checklist),
  ),
  ...content.careBundles.flatMap(bundle =>
    findSchemaIssues(getCareBundlePath(bundle), careBundleSchema, bundle),
  ),
  ...findSchemaIssues(
    DOSE_GROUPS_PATH,
    v.array(doseGroupSchema),
    content.doseGroups,
  ),
];

const findDuplicates = (entries: { path: string; id: string }[]): string[] => {
  const pathsById = new Map<string, string>();
  return entries.flatMap(({ path, id }) => {
    const previousPath = pathsById.get(id);
    pathsById.set(id, path);
    return reportViolationIf(
      previousPath !== undefined,
      `${path}: ${id}: id is already used in ${previousPath}`,
    );
  });
};

export const findDuplicateIds: Rule = content =>
  [
    content.checklists.flatMap(checklist =>
      [
        checklist,
        ...checklist.sections,
        ...checklist.stages,
        ...checklist.timers,
        ...checklist.references,
        ...listItems(checklist),
      ].map(({ id }) => ({ path: getChecklistPath(checklist), id })),
    ),
    content.careBundles.flatMap(bundle =>
      [bundle, ...bundle.elements].map(({ id }) => ({
        path: getCareBundlePath(bundle),
        id,
      })),
    ),
    content.doseGroups.map(({ id }) => ({ path: DOSE_GROUPS_PATH, id })),
  ].flatMap(findDuplicates);

/** filePaths are relative to src/content. A file is named for its id. */
export const createRegistrationRule =
  (filePaths: string[]): Rule =>
  content => {
    const registeredPaths = [
      ...content.checklists.map(getChecklistPath),
      ...content.careBundles.map(getCareBundlePath),
    ];
    return filePaths
      .filter(path => !registeredPaths.includes(path))
      .map(path => `${path}: not imported, or its id differs from its name`);
  };

export const createIconRule = (iconNames: string[]): Rule =>
  createChecklistRule(({ id, icon }, content) => [
    ...reportViolationIf(
      !iconNames.includes(icon),
      `icon: '${icon}' does not exist`,
    ),
    ...content.checklists
      .filter(other => other.id < id && other.icon === icon)
      .map(other => `icon: '${icon}' is also used by ${other.id}`),
  ]);

export const findStageViolations = createChecklistRule(checklist => {
  const stageIds = listIds(checklist.stages);
  const actions = getSectionItems(checklist).action;
  const stageIndexes = actions.map(item => stageIds.indexOf(item.stageId));
  return [
    ...stageIds
      .filter(stageId => !actions.some(item => item.stageId === stageId))
      .map(stageId => `${stageId}: stage has no action item`),
    ...actions
      .filter(
        (item, index) =>
          stageIds.indexOf(item.stageId) < (stageIndexes[index - 1] ?? 0),
      )
      .map(item => `${item.id}: stageId '${item.stageId}' is out of order`),
  ];
});
