import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SCREEN_STATES } from './states';
import { showState } from './states/screenState';
import { forEachColorScheme } from './support/colorScheme';
import { expect, test } from './support/fixtures';
import { listSidewaysOverflows, listSmallTargets } from './support/geometry';
import { VIEWPORTS } from './support/viewports';

const listSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page for each scan, which only iframes need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
};

test.use({ viewport: VIEWPORTS.smallPhone });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`${name} is accessible`, async ({ device, page }) => {
    await showState(device, openState);

    expect.soft(await listSmallTargets(page), 'small targets').toEqual([]);
    expect.soft(await listSidewaysOverflows(page), 'overflows').toEqual([]);
    await forEachColorScheme(page, async colorScheme => {
      const violations = await listSeriousViolations(page);
      expect.soft(violations, `axe violations in ${colorScheme}`).toEqual([]);
    });
  });
}
