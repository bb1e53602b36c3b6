import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const BYTES_PER_MEGABYTE = 1_000_000;
const MAXIMUM_BYTECODE_BYTES = 4 * BYTES_PER_MEGABYTE;

// The same locations that React Native's Gradle plugin uses.
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const formatSize = (byteCount: number): string =>
  `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB (${byteCount} bytes)`;

/** Builds with the flags of the native release builds and returns the bytecode path. */
const buildBytecode = (platform: string): string => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    HERMESC_PATH,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return bytecodePath;
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bytecodePath = buildBytecode(platform);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${formatSize(byteCount)}`);
  if (byteCount > MAXIMUM_BYTECODE_BYTES) {
    console.error(
      `${bytecodePath} exceeds the limit of ${formatSize(MAXIMUM_BYTECODE_BYTES)}`,
    );
    process.exitCode = 1;
  }
}
