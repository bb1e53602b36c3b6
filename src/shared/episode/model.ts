import * as v from 'valibot';

/** Milliseconds since the Unix epoch. */
const timeSchema = v.pipe(v.number(), v.safeInteger());

const runSchema = v.object({
  id: v.string(),
  checklistId: v.string(),
  startedAt: timeSchema,
  /** The first `startedAt`, present while the user has moved it. */
  movedFrom: v.optional(timeSchema),
  endedAt: v.nullable(timeSchema),
  updatedAt: timeSchema,
});

const recordEntries = {
  id: v.string(),
  checklistId: v.string(),
  recordedAt: timeSchema,
  /** The first `recordedAt`, present while the user has moved it. */
  movedFrom: v.optional(timeSchema),
};

const recordSchema = v.variant('kind', [
  v.object({ ...recordEntries, kind: v.literal('check'), itemId: v.string() }),
  v.object({
    ...recordEntries,
    kind: v.literal('lab'),
    itemId: v.string(),
    labValue: v.string(),
  }),
  v.object({
    ...recordEntries,
    kind: v.literal('bloodLoss'),
    volumeMl: v.number(),
  }),
  v.object({ ...recordEntries, kind: v.literal('call'), label: v.string() }),
]);

export const episodeSchema = v.object({
  id: v.string(),
  /** The last change, or the last answer that this is the same patient. */
  lastActiveAt: timeSchema,
  /** When an escalation skipped a patient question that is still unanswered. */
  unconfirmedSince: v.nullable(timeSchema),
  /** Never empty: an episode is removed with its last run. */
  runs: v.pipe(v.array(runSchema), v.nonEmpty()),
  /**
   * Oldest first. "Latest" always means last in this list, which stays true
   * when the device clock is moved back between two records.
   */
  records: v.array(recordSchema),
});

/** What happens to one patient. The screens call it an event. */
export type Episode = v.InferOutput<typeof episodeSchema>;
export type ChecklistRun = v.InferOutput<typeof runSchema>;
export type EpisodeRecord = v.InferOutput<typeof recordSchema>;
export type ItemRecord = Extract<EpisodeRecord, { itemId: string }>;
export type BloodLossRecord = Extract<EpisodeRecord, { kind: 'bloodLoss' }>;

/** A checklist joined the episode at `since`, without the patient question. */
export interface Continuation {
  episodeId: string;
  since: number;
}

type OmitCommonFields<Variant> = Variant extends EpisodeRecord
  ? Omit<Variant, keyof typeof recordEntries>
  : never;

/** A record without the fields that every kind has. */
export type RecordDetails = OmitCommonFields<EpisodeRecord>;
