import {
  ACCEPT_LABEL,
  getCheckbox,
  openHome,
  tapCheckbox,
  tapTab,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

const SECTION_TITLES = ['Action Items', 'Consider', 'Labs', 'Medications'];

test('a new user goes from the disclaimer to a call', async ({ device }) => {
  await device.launch();
  await device.tapButtons(ACCEPT_LABEL, 'Postpartum Hemorrhage');
  await tapCheckbox(device, 'Massage the fundus');
  await device.tapButtons('Add your blood bank');
  await device.fillFields({ Number: '555 0100', 'Extension (optional)': '12' });

  await device.tapButtons('Save', 'Call Blood Bank', 'Call');

  await expect.poll(() => device.dialUrls).toEqual(['tel:5550100,12']);
  await expect(getCheckbox(device, 'Massage the fundus')).toBeChecked();
});

test('a checklist works offline and sends no request', async ({ device }) => {
  await openHome(device);
  await device.setOffline();
  const requestUrls: string[] = [];
  device.page.on('request', request => requestUrls.push(request.url()));

  await device.tapButtons('Postpartum Hemorrhage');
  await tapCheckbox(device, 'Massage the fundus');
  await expect(getCheckbox(device, 'Massage the fundus')).toBeChecked();
  await device.tapButtons('Fibrinogen value: select');
  await device.tap(device.getByRole('menuitem', 'Pending'));
  await expect(device.getButton('Fibrinogen value: Pending')).toBeVisible();
  await tapCheckbox(device, 'Carboprost');
  await expect(getCheckbox(device, 'Carboprost')).toBeChecked();
  await device.tapButtons('References');

  await expect(device.getButton('Copy citation 1')).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('each tab jumps to its section and stays on screen', async ({
  device,
}) => {
  await openHome(device);
  await device.tapButtons('Postpartum Hemorrhage');
  await expect(device.getButton('References')).toBeAttached();

  for (const title of ['Medications', 'Consider', 'Labs']) {
    await expect(device.getByRole('heading', title)).not.toBeInViewport();
    await tapTab(device, title);
    await expect(device.getByRole('heading', title)).toBeInViewport();
    await expect(device.page.getByRole('tab', { selected: true })).toHaveText(
      title,
    );
    for (const tabTitle of SECTION_TITLES) {
      await expect(device.getByRole('tab', tabTitle)).toBeInViewport({
        ratio: 1,
      });
    }
    await tapTab(device, 'Action Items');
    await expect(getCheckbox(device, 'Massage the fundus')).toBeInViewport();
  }
});

test('the selected tab follows the scroll position', async ({ device }) => {
  await openHome(device);
  await device.tapButtons('Postpartum Hemorrhage');

  await device.getButton('References').scrollIntoViewIfNeeded();

  await expect(device.page.getByRole('tab', { selected: true })).toHaveText(
    'Medications',
  );
});
