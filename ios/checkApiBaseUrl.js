// Xcode build phase: fails a release build that has no valid API_BASE_URL.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const urlRule = require('../src/services/device/releaseApiBaseUrlRule.json');

// The react-native-config pod writes the values that it compiles in to this header.
const header = readFileSync(
  path.join(process.env.BUILD_DIR, 'GeneratedInfoPlistDotEnv.h'),
  'utf8',
);
const apiBaseUrl = header.match(/^#define API_BASE_URL {2}(.*)$/m)?.[1] ?? '';

if (!new RegExp(urlRule.pattern).test(apiBaseUrl)) {
  console.error(
    `error: ${urlRule.message} Received "${apiBaseUrl}". See docs/phone-build.md.`,
  );
  process.exit(1);
}
