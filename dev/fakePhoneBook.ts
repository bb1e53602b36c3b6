import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { ApiError } from '../src/services/api/apiError';
import { entryValuesSchema } from '../src/services/api/responseSchemas';
import type {
  ImportResult,
  ImportRow,
  PhoneEntryChange,
  PhoneEntryValues,
  ServerEntry,
} from '../src/services/api/types';
import {
  hasSameValues,
  sortByIds,
  upsertEntry,
} from '../src/shared/utils/phoneEntries';
import { createForm, parseForm } from '../src/shared/utils/phoneEntryForm';
import { TEST_LOGIN } from './testLogin';

const MAXIMUM_ENTRY_COUNT = 1000;

const extractValues = (entry: PhoneEntryValues | undefined) =>
  entry ? v.parse(entryValuesSchema, entry) : null;

/** The fake backend's data: one institution's entries and their history. */
export class FakePhoneBook {
  entries: ServerEntry[] = [];
  /** Newest first. */
  changes: PhoneEntryChange[] = [];
  private lastWriteTime = 0;

  constructor(
    private readonly institutionId: string,
    private readonly onChange: () => void,
  ) {}

  findEntry(entryId: string): ServerEntry | undefined {
    return this.entries.find(({ id }) => id === entryId);
  }

  getEntry(entryId: string): ServerEntry {
    const entry = this.findEntry(entryId);
    if (!entry) {
      throw new ApiError({ kind: 'notFound' });
    }
    return entry;
  }

  /** Adds or overwrites an entry without a conflict check. */
  writeEntry(
    id: string,
    input: PhoneEntryValues,
    kind?: 'restore',
  ): ServerEntry {
    const { values } = parseForm(createForm(input));
    if (!values) {
      throw new ApiError({ kind: 'invalidRequest' });
    }
    const before = this.findEntry(id);
    if (!before && this.entries.length >= MAXIMUM_ENTRY_COUNT) {
      throw new ApiError({ kind: 'entryLimit' });
    }
    this.lastWriteTime = Math.max(Date.now(), this.lastWriteTime + 1);
    const entry = {
      ...values,
      id,
      institutionId: this.institutionId,
      updatedAt: new Date(this.lastWriteTime).toISOString(),
      updatedBy: TEST_LOGIN.username,
    };
    this.entries = upsertEntry(this.entries, entry);
    if (!before || !hasSameValues(before, entry)) {
      this.recordChange(id, kind ?? (before ? 'edit' : 'add'), before);
    }
    this.onChange();
    return entry;
  }

  deleteEntry(entryId: string): void {
    const before = this.getEntry(entryId);
    this.entries = this.entries.filter(entry => entry !== before);
    this.recordChange(entryId, 'delete', before);
    this.onChange();
  }

  reorderEntries(ids: string[]): void {
    this.entries = sortByIds(this.entries, ids);
    this.onChange();
  }

  restoreChange(changeId: number): ServerEntry {
    const change = this.changes.find(({ id }) => id === changeId);
    if (!change?.before) {
      throw new ApiError({ kind: change ? 'invalidRequest' : 'notFound' });
    }
    return this.writeEntry(change.entryId, change.before, 'restore');
  }

  importRows(rows: ImportRow[], replaceRowNumbers: number[]): ImportResult {
    const selectedRows = rows.filter(
      row => row.status === 'new' || replaceRowNumbers.includes(row.rowNumber),
    );
    const isCurrent = ({ label, storedEntry }: ImportRow): boolean =>
      this.entries.find(entry => entry.label === label)?.updatedAt ===
      storedEntry?.updatedAt;
    const conflictRows = selectedRows.filter(row => !isCurrent(row));
    const writtenRows = selectedRows.filter(isCurrent);
    for (const { values, storedEntry } of writtenRows) {
      if (values) {
        this.writeEntry(storedEntry?.id ?? uuid.v4(), values);
      }
    }
    const addedCount = writtenRows.filter(row => row.status === 'new').length;
    return {
      addedCount,
      replacedCount: writtenRows.length - addedCount,
      skippedCount: rows.length - writtenRows.length,
      conflictRowNumbers: conflictRows.map(row => row.rowNumber),
    };
  }

  private recordChange(
    entryId: string,
    kind: PhoneEntryChange['kind'],
    before: ServerEntry | undefined,
  ): void {
    this.changes.unshift({
      id: this.changes.length + 1,
      entryId,
      kind,
      changedAt: new Date().toISOString(),
      username: TEST_LOGIN.username,
      before: extractValues(before),
      after: extractValues(this.findEntry(entryId)),
    });
  }
}
