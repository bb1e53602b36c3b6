import sharp from 'sharp';
import { SCREEN_STATES } from '../states';
import { showState } from '../states/screenState';
import { test } from '../support/fixtures';

const IMAGE_WIDTH = 520;

const IMAGES = [
  { name: 'home', colorScheme: 'light' },
  { name: 'checklist-running', colorScheme: 'light' },
  { name: 'dose-sheet', colorScheme: 'light' },
  { name: 'timeline', colorScheme: 'dark' },
  { name: 'phone-book', colorScheme: 'light' },
] as const;

for (const { name, colorScheme } of IMAGES) {
  test(name, async ({ device, page }) => {
    await page.emulateMedia({ colorScheme });
    await showState(device, SCREEN_STATES[name]!);
    await sharp(await page.screenshot())
      .resize(IMAGE_WIDTH)
      .png({ palette: true })
      .toFile(`docs/screenshots/${name}.png`);
  });
}
