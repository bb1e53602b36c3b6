import Config from 'react-native-config';
import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

describe('in a debug build', () => {
  test.each([
    [undefined, 'http://localhost:8000'],
    ['', 'http://localhost:8000'],
    ['http://dev.example.org:9000', 'http://dev.example.org:9000'],
  ])('API_BASE_URL %p gives %p', (value, expected) => {
    Config.API_BASE_URL = value;

    expect(getApiBaseUrl()).toBe(expected);
  });
});

describe('in a release build', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));

  test.each([
    ['https://example.org', 'https://example.org'],
    ['https://example.org/', 'https://example.org'],
    ['https://ob.example.org:8443/api/', 'https://ob.example.org:8443/api'],
  ])('API_BASE_URL %p gives %p', (value, expected) => {
    Config.API_BASE_URL = value;

    expect(getApiBaseUrl()).toBe(expected);
  });

  test.each([
    undefined,
    '',
    'http://example.org',
    'example.org',
    'https://',
    'https://user:password@example.org',
    'https://example.org?key=1',
    'https://example.org # production',
  ])('API_BASE_URL %p gives a host that never resolves', value => {
    Config.API_BASE_URL = value;

    expect(getApiBaseUrl()).toBe('https://api-base-url.invalid');
  });
});
