import { SCREEN_STATES } from '../states';
import { showState } from '../states/screenState';
import { forEachColorScheme } from '../support/colorScheme';
import { test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';

for (const viewport of Object.values(VIEWPORTS)) {
  const size = `${viewport.width}x${viewport.height}`;

  test.describe(size, () => {
    test.use({ viewport });

    for (const [name, openState] of Object.entries(SCREEN_STATES)) {
      test(name, async ({ device, page }) => {
        await showState(device, openState);
        await forEachColorScheme(page, async colorScheme => {
          await page.screenshot({
            path: `build/screenshots/${size}-${colorScheme}/${name}.png`,
          });
        });
      });
    }
  });
}
