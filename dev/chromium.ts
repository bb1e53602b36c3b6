import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or the first match on PATH. Undefined selects Playwright's own download. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  process.env.PATH?.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
