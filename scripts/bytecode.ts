import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const BYTES_PER_MEGABYTE = 1_000_000;

export const MAXIMUM_BYTECODE_BYTES = 4 * BYTES_PER_MEGABYTE;
export const PLATFORMS = ['android', 'ios'];

// The same locations that React Native's Gradle plugin uses.
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export const formatSize = (byteCount: number): string =>
  `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB (${byteCount} bytes)`;

/** Builds with the flags of the native release builds and returns the bytecode path. */
export const buildBytecode = (platform: string): string => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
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
