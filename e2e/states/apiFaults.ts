import type { Device } from '../support/device';

/** Leaves each request to `apiPath` without a response. */
export const stallRequests = async ({ page }: Device, apiPath: string) => {
  await page.route(`**/api${apiPath}`, () => {});
};

export const allowHttpStatus = (device: Device, status: number) =>
  device.allowError(new RegExp(`responded with a status of ${status}`));

export const failRequests = async (
  device: Device,
  apiPath: string,
  status = 503,
) => {
  allowHttpStatus(device, status);
  await device.page.route(`**/api${apiPath}`, route =>
    route.fulfill({ status }),
  );
};
