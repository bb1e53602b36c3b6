import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { institutionSchema } from '../../../services/api/responseSchemas';
import { defineStoredFormat } from '../persistence/storedFormat';

/** `id` is generated on the device. It ties the token, the cache and each response to one sign-in. */
const sessionSchema = v.object({
  id: v.string(),
  institution: institutionSchema,
});
type Session = v.InferOutput<typeof sessionSchema>;

const storedSchema = v.object({
  session: v.nullable(sessionSchema),
  // Stored apart from the entries, so that an unchanged refresh does not rewrite them.
  lastSyncAt: v.nullable(v.string()),
  hasSignedOutNotice: v.boolean(),
});

interface SessionState extends v.InferOutput<typeof storedSchema> {
  /** A sign-in or sign-out since launch supersedes what is stored. */
  supersedesStored: boolean;
}

const initialState: SessionState = {
  session: null,
  lastSyncAt: null,
  hasSignedOutNotice: false,
  supersedesStored: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: session }: PayloadAction<Session>) => ({
      ...initialState,
      session,
      supersedesStored: true,
    }),
    signedOut: (
      _state,
      { payload }: PayloadAction<{ isRevoked: boolean }>,
    ) => ({
      ...initialState,
      hasSignedOutNotice: payload.isRevoked,
      supersedesStored: true,
    }),
    signedOutNoticeDismissed(state) {
      state.hasSignedOutNotice = false;
    },
    syncTimeRecorded(state, { payload }: PayloadAction<string>) {
      state.lastSyncAt = payload;
    },
  },
  selectors: {
    selectSession: state => state.session,
    selectIsSignedIn: state => state.session !== null,
    selectHasSignedOutNotice: state => state.hasSignedOutNotice,
  },
});

export const sessionFormat = defineStoredFormat({
  key: sessionSlice.name,
  schema: storedSchema,
  merge: (stored, current: SessionState) =>
    current.supersedesStored ? current : { ...current, ...stored },
});

export const {
  signedIn,
  signedOut,
  signedOutNoticeDismissed,
  syncTimeRecorded,
} = sessionSlice.actions;
export const { selectSession, selectIsSignedIn, selectHasSignedOutNotice } =
  sessionSlice.selectors;
