import type { ServerEntry } from './types';

export type ApiFailure =
  | { kind: 'conflict'; storedEntry: ServerEntry }
  | { kind: 'throttled'; retryAfterSeconds: number | null }
  /** `reason` is written for the user. */
  | { kind: 'fileRefused'; reason: string }
  | {
      kind:
        | 'unauthorized'
        | 'notFound'
        | 'entryLimit'
        | 'tooLarge'
        | 'alreadyConfirmed'
        | 'invalidRequest'
        | 'timeout'
        /** No connection, a server error, or a response that is not the API's. */
        | 'unavailable'
        /** The token could not be read or written. */
        | 'keychain';
    };

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed with kind '${failure.kind}'`);
    this.failure = failure;
  }
}

export const getApiFailure = (error: unknown): ApiFailure =>
  error instanceof ApiError ? error.failure : { kind: 'unavailable' };
