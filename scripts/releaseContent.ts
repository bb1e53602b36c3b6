import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { allContent } from '../src/content/allContent';
import versionFile from '../src/content/version.json';
import { recordRelease } from './contentVersion';

const VERSION_PATH = path.join(__dirname, '../src/content/version.json');

const releaseContent = ([contentVersion, ...extraArguments]: string[]) => {
  if (contentVersion === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run release:content -- <version>');
  }
  const released = recordRelease(versionFile, contentVersion, allContent);
  writeFileSync(VERSION_PATH, `${JSON.stringify(released, null, 2)}\n`);
  console.log(`Recorded content version ${contentVersion}`);
};

try {
  releaseContent(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
