import uuid from 'react-native-uuid';
import { ApiError } from '../src/services/api/apiError';
import { REQUEST_TIMEOUT_MS } from '../src/services/api/httpClient';
import type {
  Credentials,
  ImportResult,
  ImportRow,
  PhoneBookApi,
} from '../src/services/api/types';
import { hasSameValues } from '../src/shared/utils/phoneEntries';
import { classifyFile } from './fakeImport';
import { FakePhoneBook } from './fakePhoneBook';
import { TEST_INSTITUTION_NAME, TEST_LOGIN } from './testLogin';

const HISTORY_PAGE_SIZE = 50;
const MAXIMUM_FAILED_SIGN_IN_COUNT = 10;
const RETRY_AFTER_SECONDS = 15 * 60;

/** `conflict` answers each update with 409. The other two affect every request. */
type Fault = 'unavailable' | 'timeout' | 'conflict';

interface StoredImport {
  rows: ImportRow[];
  confirmation?: { selection: string; result: ImportResult };
}

/** The API in memory, for one institution. The contract suite holds it to the real server. */
export const createFakeBackend = (institutionName = TEST_INSTITUTION_NAME) => {
  const institution = { id: uuid.v4(), name: institutionName };
  const tokens = new Set<string>();
  const listeners = new Set<() => void>();
  const imports = new Map<string, StoredImport>();
  let fault: Fault | null = null;
  let failedSignInCount = 0;

  const notifyListeners = () => listeners.forEach(listener => listener());
  const phoneBook = new FakePhoneBook(institution.id, notifyListeners);

  const applyFault = async (): Promise<void> => {
    const kind = fault;
    if (kind === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    }
    if (kind === 'timeout' || kind === 'unavailable') {
      throw new ApiError({ kind });
    }
  };

  const verifyToken = async (token: string): Promise<void> => {
    await applyFault();
    if (!tokens.has(token)) {
      throw new ApiError({ kind: 'unauthorized' });
    }
  };

  const checkCredentials = ({ username, password }: Credentials): void => {
    if (failedSignInCount >= MAXIMUM_FAILED_SIGN_IN_COUNT) {
      throw new ApiError({
        kind: 'throttled',
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    if (
      username.trim().toLowerCase() !== TEST_LOGIN.username ||
      password !== TEST_LOGIN.password
    ) {
      failedSignInCount += 1;
      throw new ApiError({ kind: 'unauthorized' });
    }
  };

  const api: PhoneBookApi = {
    async signIn(credentials) {
      await applyFault();
      checkCredentials(credentials);
      const token = `fake-token-${uuid.v4()}`;
      tokens.add(token);
      return { token, institution };
    },
    async signOut(token) {
      await verifyToken(token);
      tokens.delete(token);
      notifyListeners();
    },
    async listEntries(token) {
      await verifyToken(token);
      return {
        // Copies, as a parsed response has.
        entries: phoneBook.entries.map(entry => ({ ...entry })),
        lastSyncAt: new Date().toISOString(),
      };
    },
    async createEntry(token, entry) {
      await verifyToken(token);
      const storedEntry = phoneBook.findEntry(entry.id);
      if (storedEntry && !hasSameValues(storedEntry, entry)) {
        throw new ApiError({ kind: 'conflict', storedEntry });
      }
      return storedEntry ?? phoneBook.writeEntry(entry.id, entry);
    },
    async updateEntry(token, entryId, update) {
      await verifyToken(token);
      const storedEntry = phoneBook.getEntry(entryId);
      if (fault === 'conflict' || storedEntry.updatedAt !== update.updatedAt) {
        throw new ApiError({ kind: 'conflict', storedEntry });
      }
      return phoneBook.writeEntry(entryId, update);
    },
    async deleteEntry(token, entryId) {
      await verifyToken(token);
      phoneBook.deleteEntry(entryId);
    },
    async reorderEntries(token, entryIds) {
      await verifyToken(token);
      phoneBook.reorderEntries(entryIds);
    },
    async listHistory(token, cursor) {
      await verifyToken(token);
      const changes = phoneBook.changes
        .filter(({ id }) => cursor === null || id < cursor)
        .slice(0, HISTORY_PAGE_SIZE);
      const oldestId = changes.at(-1)?.id ?? 1;
      return { changes, nextCursor: oldestId > 1 ? oldestId : null };
    },
    async restoreChange(token, changeId) {
      await verifyToken(token);
      return phoneBook.restoreChange(changeId);
    },
    async previewImport(token, file) {
      await verifyToken(token);
      const id = uuid.v4();
      const rows = await classifyFile(file, phoneBook.entries);
      imports.set(id, { rows });
      return { id, rows, ignoredColumns: [] };
    },
    async confirmImport(token, importId, replaceRowNumbers) {
      await verifyToken(token);
      const storedImport = imports.get(importId);
      if (!storedImport) {
        throw new ApiError({ kind: 'notFound' });
      }
      const selection = String([...replaceRowNumbers].sort());
      storedImport.confirmation ??= {
        selection,
        result: phoneBook.importRows(storedImport.rows, replaceRowNumbers),
      };
      if (storedImport.confirmation.selection !== selection) {
        throw new ApiError({ kind: 'alreadyConfirmed' });
      }
      return storedImport.confirmation.result;
    },
    subscribe(_readToken, onChange) {
      const listener = () => onChange();
      listeners.add(listener);
      listener();
      return () => {
        listeners.delete(listener);
      };
    },
  };

  return {
    api,
    /** Writes to it act as another device's. */
    phoneBook,
    /** Applies until it is called with null. */
    setFault(value: Fault | null): void {
      fault = value;
    },
    revokeSessions(): void {
      tokens.clear();
      notifyListeners();
    },
    getSubscriberCount: (): number => listeners.size,
  };
};
