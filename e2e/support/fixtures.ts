import { test as baseTest, expect, type Page } from '@playwright/test';
import { Device } from './device';

const provideDevice = async (
  page: Page,
  runTest: (device: Device) => Promise<void>,
) => {
  const device = new Device(page);
  await runTest(device);
  expect(device.listUnexpectedErrors(), 'console and page errors').toEqual([]);
};

/** Each device has its own storage, and fails the test on a console or page error. */
export const test = baseTest.extend<{ device: Device; secondDevice: Device }>({
  device: ({ page }, runTest) => provideDevice(page, runTest),
  secondDevice: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), runTest);
    await context.close();
  },
});

export { expect };
