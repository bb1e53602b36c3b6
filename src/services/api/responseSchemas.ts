import * as v from 'valibot';
import { PHONE_CATEGORIES } from '../../shared/utils/phoneCategories';

// httpApi.ts returns each schema's output as its generated type, so tsc reports drift.

const nullableString = v.nullable(v.string());

export const entryValuesSchema = v.object({
  label: v.string(),
  number: v.string(),
  extension: nullableString,
  internalCode: nullableString,
  // A category from a newer server must not hide the number.
  category: v.fallback(v.picklist(PHONE_CATEGORIES), 'other'),
  linkedChecklistIds: v.array(v.string()),
});

export const serverEntrySchema = v.object({
  ...entryValuesSchema.entries,
  id: v.string(),
  institutionId: v.string(),
  updatedAt: v.string(),
  updatedBy: v.string(),
});

export const entryListSchema = v.object({
  entries: v.array(serverEntrySchema),
  lastSyncAt: v.string(),
});

export const institutionSchema = v.object({ id: v.string(), name: v.string() });

export const signInResultSchema = v.object({
  token: v.string(),
  institution: institutionSchema,
});

export const historyPageSchema = v.object({
  changes: v.array(
    v.object({
      id: v.number(),
      entryId: v.string(),
      changedAt: v.string(),
      username: v.string(),
      kind: v.picklist(['add', 'edit', 'delete', 'restore']),
      before: v.nullable(entryValuesSchema),
      after: v.nullable(entryValuesSchema),
    }),
  ),
  nextCursor: v.nullable(v.number()),
});

export const importPreviewSchema = v.object({
  id: v.string(),
  ignoredColumns: v.array(v.string()),
  rows: v.array(
    v.object({
      rowNumber: v.number(),
      status: v.picklist(['new', 'duplicate', 'changed', 'error']),
      label: v.string(),
      values: v.nullable(entryValuesSchema),
      storedEntry: v.nullable(serverEntrySchema),
      duplicateOfRowNumber: v.nullable(v.number()),
      error: v.nullable(v.object({ message: v.string() })),
    }),
  ),
});

export const importResultSchema = v.object({
  addedCount: v.number(),
  replacedCount: v.number(),
  skippedCount: v.number(),
  conflictRowNumbers: v.array(v.number()),
});

export const errorBodySchema = v.object({
  code: v.string(),
  message: v.string(),
});
