import { test as baseTest, expect, type Page } from '@playwright/test';
import { Device } from './device';
import { startServers, type Servers } from './servers';

const provideDevice = async (
  page: Page,
  servers: Servers,
  runTest: (device: Device) => Promise<void>,
) => {
  const device = new Device(page, servers);
  // The clock keeps running, and a test can move it forward instead of waiting.
  await page.clock.install();
  await runTest(device);
  expect(device.listUnexpectedErrors(), 'console and page errors').toEqual([]);
};

/** Each device has its own storage, and fails the test on a console or page error. */
export const test = baseTest.extend<
  { device: Device; secondDevice: Device },
  { servers: Servers }
>({
  servers: [
    async ({}, runWorker) => {
      const servers = await startServers();
      await runWorker(servers);
      await servers.stop();
    },
    { scope: 'worker' },
  ],
  device: ({ page, servers }, runTest) => provideDevice(page, servers, runTest),
  secondDevice: async ({ browser, servers }, runTest) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), servers, runTest);
    await context.close();
  },
});

export { expect };
