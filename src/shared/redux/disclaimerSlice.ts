import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { CONTENT_VERSION } from '../../content';
import { defineStoredFormat } from './persistence/storedFormat';

const disclaimerSchema = v.object({ acceptedVersion: v.nullable(v.string()) });
type DisclaimerState = v.InferOutput<typeof disclaimerSchema>;

const initialState: DisclaimerState = { acceptedVersion: null };

export const disclaimerSlice = createSlice({
  name: 'disclaimer',
  initialState,
  reducers: {
    disclaimerAccepted(state) {
      state.acceptedVersion = CONTENT_VERSION;
    },
  },
  selectors: {
    selectIsDisclaimerAccepted: state =>
      state.acceptedVersion === CONTENT_VERSION,
    selectHasAcceptedAnyVersion: state => state.acceptedVersion !== null,
  },
});

export const disclaimerFormat = defineStoredFormat({
  key: disclaimerSlice.name,
  schema: disclaimerSchema,
  merge: (stored, current: DisclaimerState) =>
    current.acceptedVersion === null ? stored : current,
});

export const { disclaimerAccepted } = disclaimerSlice.actions;
export const { selectIsDisclaimerAccepted, selectHasAcceptedAnyVersion } =
  disclaimerSlice.selectors;
