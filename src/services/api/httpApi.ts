import { toFormData, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { ApiError } from './apiError';
import { openChangeSocket } from './changeSocket';
import { createHttpClient } from './httpClient';
import {
  entryListSchema,
  historyPageSchema,
  importPreviewSchema,
  importResultSchema,
  serverEntrySchema,
  signInResultSchema,
} from './responseSchemas';
import type { PhoneBookApi } from './types';

const UPLOAD_TIMEOUT_MS = 60_000;

// A captive portal answers any request with 200 and a page, so every response is validated.

const parseBody =
  <Body>(schema: v.GenericSchema<unknown, Body>) =>
  ({ data }: AxiosResponse<unknown>): Body => {
    const result = v.safeParse(schema, data, { abortEarly: true });
    if (!result.success) {
      throw new ApiError({ kind: 'unavailable' });
    }
    return result.output;
  };

const assertNoContent = ({ status }: AxiosResponse<unknown>): void => {
  if (status !== 204) {
    throw new ApiError({ kind: 'unavailable' });
  }
};

/** `baseUrl` is absolute and has no trailing slash. */
export const createHttpApi = (baseUrl: string): PhoneBookApi => {
  const client = createHttpClient(baseUrl);
  return {
    signIn: credentials =>
      client
        .post('/auth/login', credentials)
        .then(parseBody(signInResultSchema)),

    signOut: token =>
      client.post('/auth/logout', undefined, { token }).then(assertNoContent),

    listEntries: token =>
      client.get('/phone-entries', { token }).then(parseBody(entryListSchema)),

    createEntry: (token, entry) =>
      client
        .post('/phone-entries', entry, { token })
        .then(parseBody(serverEntrySchema)),

    updateEntry: (token, entryId, update) =>
      client
        .put(`/phone-entries/${entryId}`, update, { token })
        .then(parseBody(serverEntrySchema)),

    deleteEntry: (token, entryId) =>
      client
        .delete(`/phone-entries/${entryId}`, { token })
        .then(assertNoContent),

    reorderEntries: (token, ids) =>
      client
        .put('/phone-entries/order', { ids }, { token })
        .then(assertNoContent),

    listHistory: (token, cursor) =>
      client
        .get('/phone-entries/history', { token, params: { cursor } })
        .then(parseBody(historyPageSchema)),

    restoreChange: (token, changeId) =>
      client
        .post(`/phone-entries/history/${changeId}/restore`, undefined, {
          token,
        })
        .then(parseBody(serverEntrySchema)),

    previewImport(token, file) {
      const body = toFormData({ file: file.formDataPart }, new FormData());
      return client
        .post('/phone-entries/imports', body, {
          token,
          timeout: UPLOAD_TIMEOUT_MS,
        })
        .then(parseBody(importPreviewSchema));
    },

    confirmImport: (token, importId, replaceRowNumbers) =>
      client
        .post(
          `/phone-entries/imports/${importId}/confirm`,
          { replaceRowNumbers },
          { token },
        )
        .then(parseBody(importResultSchema)),

    subscribe: (readToken, onChange) =>
      openChangeSocket(
        `${baseUrl.replace(/^http/, 'ws')}/phone-entries/events`,
        readToken,
        onChange,
      ),
  };
};
