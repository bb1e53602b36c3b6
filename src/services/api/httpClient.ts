import axios, { AxiosError, type AxiosInstance } from 'axios';
import * as v from 'valibot';
import { ApiError, type ApiFailure } from './apiError';
import { errorBodySchema, serverEntrySchema } from './responseSchemas';

export const REQUEST_TIMEOUT_MS = 10_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent as the bearer token. */
    token?: string;
  }
}

const classifyErrorBody = (body: unknown): ApiFailure => {
  // A proxy's own 401 or 404 page must not end the session or read as a deleted entry.
  if (!v.is(errorBodySchema, body)) {
    return { kind: 'unavailable' };
  }
  switch (body.code) {
    case 'invalid_token':
    case 'invalid_credentials':
      return { kind: 'unauthorized' };
    case 'not_found':
      return { kind: 'notFound' };
    case 'entry_limit_reached':
      return { kind: 'entryLimit' };
    case 'already_confirmed':
      return { kind: 'alreadyConfirmed' };
    case 'file_refused':
      return { kind: 'fileRefused', reason: body.message };
    case 'validation_failed':
    case 'not_restorable':
    case 'not_replaceable':
      return { kind: 'invalidRequest' };
    default:
      return { kind: 'unavailable' };
  }
};

const classifyError = ({ code, response }: AxiosError): ApiFailure => {
  switch (response?.status) {
    case undefined:
      return {
        kind: code === AxiosError.ETIMEDOUT ? 'timeout' : 'unavailable',
      };
    case 409: {
      const entry = v.safeParse(serverEntrySchema, response.data);
      return entry.success
        ? { kind: 'conflict', storedEntry: entry.output }
        : classifyErrorBody(response.data);
    }
    case 413:
      return { kind: 'tooLarge' };
    case 429:
      return {
        kind: 'throttled',
        retryAfterSeconds: Number(response.headers['retry-after']) || null,
      };
    default:
      return classifyErrorBody(response?.data);
  }
};

export const createHttpClient = (baseURL: string): AxiosInstance => {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use(config => {
    if (config.token !== undefined) {
      config.headers.setAuthorization(`Bearer ${config.token}`);
    }
    return config;
  });
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    throw new ApiError(classifyError(error));
  });
  return client;
};
