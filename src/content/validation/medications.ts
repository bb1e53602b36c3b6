import type { Content } from '../allContent';
import { getSectionItems } from '../index';
import { getRegimenKey } from '../regimen';
import type { MedicationItem } from '../schema';
import {
  createChecklistRule,
  DOSE_GROUPS_PATH,
  getChecklistPath,
  listPairs,
  reportViolationIf,
  type Rule,
} from './violations';

interface Row extends MedicationItem {
  path: string;
}

/** Declares that rows of one drug with these `text` values are separate doses. */
interface DistinctPurposes {
  drugId: string;
  purposes: string[];
  reason: string;
}

const listRows = (content: Content): Row[] =>
  content.checklists.flatMap(checklist =>
    getSectionItems(checklist).medication.map(item => ({
      ...item,
      path: getChecklistPath(checklist),
    })),
  );

const formatConflict = ([first, second]: [Row, Row], problem: string): string =>
  `${second.path}: ${second.id}: ${problem} ${first.id} in ${first.path}`;

export const findUnreferencedMedications = createChecklistRule(checklist =>
  getSectionItems(checklist)
    .medication.filter(item => !item.referenceIds)
    .map(item => `${item.id}: medication has no referenceIds`),
);

export const findRepeatableLinkedActions = createChecklistRule(checklist =>
  getSectionItems(checklist)
    .action.filter(item => item.isRepeatable && item.medicationItemIds)
    .map(item => `${item.id}: has both isRepeatable and medicationItemIds`),
);

export const findDoseGroupViolations: Rule = content => {
  const usedIds = listRows(content).map(row => row.medication.doseGroupId);
  return content.doseGroups.flatMap(group => [
    ...reportViolationIf(
      !usedIds.includes(group.id),
      `${DOSE_GROUPS_PATH}: ${group.id}: no medication uses this group`,
    ),
    ...reportViolationIf(
      !group.minimumIntervalSeconds && !group.maximumDoseCount,
      `${DOSE_GROUPS_PATH}: ${group.id}: has neither an interval nor a dose count`,
    ),
  ]);
};

const listDifferingFields = (first: object, second: object): string[] => {
  const firstFields = new Map(Object.entries(first));
  const secondFields = new Map(Object.entries(second));
  return Object.keys({ ...first, ...second }).filter(
    field => firstFields.get(field) !== secondFields.get(field),
  );
};

/** Rows with one regimen key share their doses, so they must be interchangeable. */
export const findRegimenConflicts: Rule = content =>
  listPairs(listRows(content))
    .filter(([first, second]) => getRegimenKey(first) === getRegimenKey(second))
    .flatMap(pair => {
      const [first, second] = pair;
      const fields = listDifferingFields(first.medication, second.medication);
      return [
        ...reportViolationIf(
          first.path === second.path,
          formatConflict(pair, 'repeats the drugId, text and route of'),
        ),
        ...reportViolationIf(
          fields.length > 0,
          formatConflict(pair, `differs in ${fields.join(', ')} from`),
        ),
      ];
    });

/** A second drugId for one drug would hide its earlier doses. */
export const findDrugIdConflicts: Rule = content =>
  listPairs(listRows(content))
    .filter(
      ([{ medication: first }, { medication: second }]) =>
        first.drug === second.drug && first.drugId !== second.drugId,
    )
    .map(pair => formatConflict(pair, 'has the drug but not the drugId of'));

/** Ignores wording: "1 g over 10 minutes, IV" and "1 g, IV push" have one key. */
const getAmountKey = ({ medication }: Row): string =>
  [
    medication.drugId,
    medication.dose.match(/\d[\d.,]*( to [\d.,]+)? [a-z/]+/i)?.[0] ??
      medication.dose,
    medication.route.split(/\W/)[0]?.toLowerCase(),
  ].join('|');

/**
 * Finds rows of different checklists that give the same amount of a drug by the
 * same route under different regimen keys: a dose on one would leave the other
 * unchecked and invite a second dose. A pair is accepted if one checklist holds
 * both regimens (steps of a ladder) or if `declarations` lists both purposes.
 */
export const createSplitRegimenRule =
  (declarations: DistinctPurposes[]): Rule =>
  content => {
    const regimenKeysByChecklist = content.checklists.map(checklist =>
      getSectionItems(checklist).medication.map(getRegimenKey),
    );
    const regimens = new Map(
      listRows(content).map(row => [getRegimenKey(row), row]),
    );
    const suspectPairs = listPairs([...regimens.values()]).filter(
      pair =>
        getAmountKey(pair[0]) === getAmountKey(pair[1]) &&
        !regimenKeysByChecklist.some(keys =>
          pair.every(row => keys.includes(getRegimenKey(row))),
        ),
    );
    const isDeclared = (pair: [Row, Row], entry: DistinctPurposes): boolean =>
      pair[0].text !== pair[1].text &&
      pair.every(
        row =>
          row.medication.drugId === entry.drugId &&
          entry.purposes.includes(row.text),
      );
    return [
      ...suspectPairs
        .filter(pair => !declarations.some(entry => isDeclared(pair, entry)))
        .map(pair =>
          formatConflict(
            pair,
            `unless distinctPurposes.json separates '${pair[1].text}' from '${pair[0].text}', it needs the text and route of`,
          ),
        ),
      ...declarations
        .filter(entry => !suspectPairs.some(pair => isDeclared(pair, entry)))
        .map(
          entry =>
            `validation/distinctPurposes.json: ${entry.drugId}: matches no pair of rows`,
        ),
    ];
  };
