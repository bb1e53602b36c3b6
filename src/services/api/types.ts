import type { PickedDocument, Unsubscribe } from '../types';
import type { components } from './schema';

type Schemas = components['schemas'];

export type Credentials = Schemas['Credentials'];
export type SignInResult = Schemas['SignInResult'];
export type PhoneEntryValues = Schemas['PhoneEntryValues'];
export type PhoneEntryChange = Schemas['PhoneEntryChange'];
export type HistoryPage = Schemas['HistoryPage'];
export type ImportResult = Schemas['ImportResult'];

/** The index in a list replaces `order`, so that a reorder changes no entry. */
export type ServerEntry = Omit<Schemas['PhoneEntry'], 'order'>;

export interface ServerEntryList extends Omit<
  Schemas['PhoneEntryList'],
  'entries'
> {
  entries: ServerEntry[];
}

export interface ImportRow extends Omit<
  Schemas['ImportRow'],
  'storedEntry' | 'error'
> {
  storedEntry: ServerEntry | null;
  error: Pick<Schemas['ImportRowError'], 'message'> | null;
}

export interface ImportPreview extends Omit<Schemas['ImportPreview'], 'rows'> {
  rows: ImportRow[];
}

/** Every request rejects with an `ApiError`. */
export interface PhoneBookApi {
  signIn(credentials: Credentials): Promise<SignInResult>;
  signOut(token: string): Promise<void>;
  listEntries(token: string): Promise<ServerEntryList>;
  createEntry(
    token: string,
    entry: PhoneEntryValues & Schemas['PhoneEntryCreate'],
  ): Promise<ServerEntry>;
  updateEntry(
    token: string,
    entryId: string,
    update: PhoneEntryValues & Schemas['PhoneEntryUpdate'],
  ): Promise<ServerEntry>;
  deleteEntry(token: string, entryId: string): Promise<void>;
  reorderEntries(token: string, entryIds: string[]): Promise<void>;
  /** A null `cursor` returns the newest page. */
  listHistory(token: string, cursor: number | null): Promise<HistoryPage>;
  restoreChange(token: string, changeId: number): Promise<ServerEntry>;
  previewImport(token: string, file: PickedDocument): Promise<ImportPreview>;
  confirmImport(
    token: string,
    importId: string,
    replaceRowNumbers: number[],
  ): Promise<ImportResult>;
  /**
   * Calls `onChange` whenever the list should be fetched again: on each
   * connection, after each write, and when the token is revoked.
   */
  subscribe(
    readToken: () => Promise<string>,
    onChange: () => void,
  ): Unsubscribe;
}
