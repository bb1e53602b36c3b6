import Config from 'react-native-config';
import releaseRule from './releaseApiBaseUrlRule.json';

const DEBUG_DEFAULT_URL = 'http://localhost:8000';
// The .invalid top-level domain never resolves (RFC 6761).
const UNREACHABLE_URL = 'https://api-base-url.invalid';

/**
 * Returns API_BASE_URL without a trailing slash. Both native release builds fail
 * on a value that violates `releaseRule`. If one is shipped regardless, requests
 * fail as for an unreachable server and the offline features keep working.
 */
export const getApiBaseUrl = (): string => {
  const configuredUrl = (Config.API_BASE_URL ?? '').replace(/\/$/, '');
  if (__DEV__) {
    return configuredUrl || DEBUG_DEFAULT_URL;
  }
  return new RegExp(releaseRule.pattern).test(configuredUrl)
    ? configuredUrl
    : UNREACHABLE_URL;
};
