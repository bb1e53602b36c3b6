import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const buildDirectory = mkdtempSync(path.join(tmpdir(), 'obsteady-'));

afterAll(() => rmSync(buildDirectory, { recursive: true }));

const runCheck = header => {
  writeFileSync(
    path.join(buildDirectory, 'GeneratedInfoPlistDotEnv.h'),
    header,
  );
  return spawnSync(process.execPath, ['ios/checkApiBaseUrl.js'], {
    env: { BUILD_DIR: buildDirectory },
    encoding: 'utf8',
  });
};

test.each(['\n', '\r\n'])('accepts an https URL before %j', lineEnding => {
  const result = runCheck(
    `#define API_BASE_URL  https://example.org${lineEnding}`,
  );

  expect(result.status).toBe(0);
});

test('fails the iOS release build on an http URL and names the value', () => {
  const result = runCheck('#define API_BASE_URL  http://localhost:8000\n');

  expect(result.status).toBe(1);
  expect(result.stderr).toMatch(/^error: .*https.*"http:\/\/localhost:8000"/);
});

test('fails the iOS release build when API_BASE_URL is not set', () => {
  const result = runCheck('\n');

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('API_BASE_URL');
});
