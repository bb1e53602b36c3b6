import type { PersistedState } from 'redux-persist';
import * as v from 'valibot';

/** Raise it with any change to a stored schema, and migrate in `parseStoredState`. */
export const FORMAT_VERSION = 1;

/** How one slice is stored. Each slice has a storage key of its own. */
export interface StoredFormat<Stored, State> {
  key: string;
  /** Validates what is read. Its top-level entries are the allowlist of stored fields. */
  schema: v.GenericSchema<unknown, Stored> & { entries: v.ObjectEntries };
  /**
   * Combines what was read with what the user did before the read finished.
   * `current` is the initial state unless the read was slow or retried.
   */
  merge(stored: Stored, current: State): State;
}

export const defineStoredFormat = <Stored, State>(
  format: StoredFormat<Stored, State>,
): StoredFormat<Stored, State> => format;

/** Throws when `storedState` has another format version or does not match the schema. */
export const parseStoredState = (
  format: Pick<StoredFormat<unknown, unknown>, 'key' | 'schema'>,
  storedState: PersistedState,
): PersistedState => {
  if (storedState === undefined) {
    return undefined;
  }
  const { version } = storedState._persist;
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `format version of '${format.key}' must be ${FORMAT_VERSION}, got ${version}`,
    );
  }
  v.assert(format.schema, storedState);
  return storedState;
};
