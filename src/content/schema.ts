import * as v from 'valibot';
import { PHONE_CATEGORIES } from '../shared/utils/phoneCategories';

const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
const idListSchema = v.pipe(v.array(idSchema), v.nonEmpty());
const textSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** Provenance for the review document. The app never shows these fields. */
const provenanceEntries = {
  /** False when any fact in the entry was not seen in an opened source. */
  isSourceVerified: v.boolean(),
  /** Names the unverified fact, or a choice between sources that disagree. */
  reviewNote: v.optional(textSchema),
};

const itemEntries = {
  /** Unique across all checklists. An id never changes meaning. */
  id: idSchema,
  text: textSchema,
  careBundleElementIds: v.optional(idListSchema),
  referenceIds: v.optional(idListSchema),
  ...provenanceEntries,
};

const actionItemSchema = v.strictObject({
  ...itemEntries,
  stageId: idSchema,
  /** A second line: how to do the action, or when it applies. */
  detail: v.optional(textSchema),
  /** A "do not" that prevents harm, shown beside the action. */
  caution: v.optional(textSchema),
  isRepeatable: v.optional(v.literal(true)),
  /** Medication items of this checklist; a dose of any one completes the action. */
  medicationItemIds: v.optional(idListSchema),
});

const considerItemSchema = v.strictObject({
  ...itemEntries,
  detail: v.optional(textSchema),
});

const labItemSchema = v.strictObject({
  ...itemEntries,
  labOptions: v.pipe(v.array(textSchema), v.minLength(2)),
  /** Maps each critical option to the prompt that it shows. */
  criticalLabPrompts: v.optional(v.record(textSchema, textSchema)),
});

const medicationSchema = v.strictObject({
  drug: textSchema,
  dose: textSchema,
  route: textSchema,
  interval: textSchema,
  maximumDoseText: v.optional(textSchema),
  caution: v.optional(textSchema),
  /** A row lists every earlier dose that has its drugId. */
  drugId: idSchema,
  /** Doses of one group share a count limit and a minimum interval. */
  doseGroupId: v.optional(idSchema),
});

/** `text` is the purpose of the dose, such as "Uterine atony". */
const medicationItemSchema = v.strictObject({
  ...itemEntries,
  medication: medicationSchema,
});

const createSectionSchema = <
  Kind extends string,
  ItemSchema extends v.GenericSchema,
>(
  kind: Kind,
  itemSchema: ItemSchema,
) =>
  v.strictObject({
    id: idSchema,
    kind: v.literal(kind),
    items: v.pipe(v.array(itemSchema), v.nonEmpty()),
  });

const stageSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  criteria: v.optional(textSchema),
  ...provenanceEntries,
});

const timerSchema = v.strictObject({
  id: idSchema,
  label: textSchema,
  durationSeconds: countSchema,
  /** The latest check of any of these starts the timer. Empty: the run's start. */
  startItemIds: v.array(idSchema),
  /** A check of any of these, at or after the timer's start, cancels it. */
  cancelItemIds: v.array(idSchema),
  /** The start and cancel items that a tap on the timer offers. */
  answerItemIds: idListSchema,
  ...provenanceEntries,
});

const referenceSchema = v.strictObject({
  id: idSchema,
  citation: textSchema,
  /** How much of the source was read when the content was compiled. */
  access: v.picklist(['full', 'partial', 'none']),
});

export const checklistSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  category: v.picklist(['common', 'rare']),
  summary: textSchema,
  keywords: v.pipe(v.array(textSchema), v.nonEmpty()),
  /** A Material Design Icons name. */
  icon: idSchema,
  recognition: v.pipe(
    v.array(v.strictObject({ text: textSchema, ...provenanceEntries })),
    v.nonEmpty(),
  ),
  defaultPhoneCategories: v.pipe(
    v.array(v.picklist(PHONE_CATEGORIES)),
    v.nonEmpty(),
  ),
  patientType: v.picklist(['maternal', 'newborn']),
  relatedChecklistIds: idListSchema,
  tracksBloodLoss: v.boolean(),
  careBundleIds: idListSchema,
  stages: v.pipe(v.array(stageSchema), v.nonEmpty()),
  timers: v.array(timerSchema),
  sections: v.strictTuple([
    createSectionSchema('action', actionItemSchema),
    createSectionSchema('consider', considerItemSchema),
    createSectionSchema('lab', labItemSchema),
    createSectionSchema('medication', medicationItemSchema),
  ]),
  references: v.pipe(v.array(referenceSchema), v.nonEmpty()),
});

export const doseGroupSchema = v.strictObject({
  id: idSchema,
  minimumIntervalSeconds: v.optional(countSchema),
  maximumDoseCount: v.optional(countSchema),
});

export const careBundleSchema = v.strictObject({
  id: idSchema,
  /** The published bundle or guideline, as the References screen names it. */
  title: textSchema,
  elements: v.pipe(
    v.array(
      v.strictObject({
        id: idSchema,
        text: textSchema,
        level: v.picklist(['bedside', 'routine', 'unit']),
        isSourceVerified: v.boolean(),
      }),
    ),
    v.nonEmpty(),
  ),
});

export type Checklist = v.InferOutput<typeof checklistSchema>;
export type SectionKind = Checklist['sections'][number]['kind'];
export type Stage = v.InferOutput<typeof stageSchema>;
export type Timer = v.InferOutput<typeof timerSchema>;
export type Reference = v.InferOutput<typeof referenceSchema>;
export type ActionItem = v.InferOutput<typeof actionItemSchema>;
export type ConsiderItem = v.InferOutput<typeof considerItemSchema>;
export type LabItem = v.InferOutput<typeof labItemSchema>;
export type MedicationItem = v.InferOutput<typeof medicationItemSchema>;
export type Item = ActionItem | ConsiderItem | LabItem | MedicationItem;
export type DoseGroup = v.InferOutput<typeof doseGroupSchema>;
export type CareBundle = v.InferOutput<typeof careBundleSchema>;
