import { addEntry, openPhoneBook } from '../support/actions';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';

const getHandleCenter = async (device: Device, label: string) => {
  const box = await device.page
    .getByTestId(`drag-handle-${label}`)
    .boundingBox();
  return { x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 };
};

const listStoredLabels = async (device: Device) => {
  const text = await device.page.evaluate(() => localStorage.personalEntries);
  return text.match(/Blood Bank|Anesthesia|Pharmacy/g);
};

test('a dragged entry keeps its position after a restart', async ({
  device,
}) => {
  const { page } = device;
  const labels = device.getText(/^(Blood Bank|Anesthesia|Pharmacy)$/);
  const expectedLabels = ['Anesthesia', 'Pharmacy', 'Blood Bank'];
  await openPhoneBook(device);
  await addEntry(device, 'Blood Bank', '555 0100');
  await addEntry(device, 'Anesthesia', '555 0106');
  await addEntry(device, 'Pharmacy', '555 0126');
  await device.tapButtons('Edit');
  const start = await getHandleCenter(device, 'Blood Bank');
  const end = await getHandleCenter(device, 'Pharmacy');

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The lifted row grows, which moves its handle outward.
  await expect
    .poll(async () => (await getHandleCenter(device, 'Blood Bank')).x)
    .toBeLessThan(start.x - 1);
  await page.mouse.move(end.x, end.y + 10, { steps: 20 });
  await expect
    .poll(async () => (await getHandleCenter(device, 'Pharmacy')).y)
    .toBeLessThan(end.y - 10);
  await page.mouse.up();

  await expect(labels).toHaveText(expectedLabels);
  await expect.poll(() => listStoredLabels(device)).toEqual(expectedLabels);
  await device.launch();
  await device.tapButtons('Phone Book');
  await expect(labels).toHaveText(expectedLabels);
});
