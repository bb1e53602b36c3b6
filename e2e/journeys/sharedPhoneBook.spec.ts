import { SEED_ENTRIES } from '../../dev/seedEntries';
import { addEntry, chooseSampleFile, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { seedInstitution } from '../support/institution';

test('8. a shared entry added on one device appears on another', async ({
  device,
  secondDevice,
}) => {
  const { login } = await seedInstitution(device.servers);
  await signIn(device, login);
  await signIn(secondDevice, login);

  await addEntry(device, 'Blood Bank', '555 0100', 'Shared');

  const row = secondDevice.getButton('Blood Bank');
  await expect(row).toContainText('555 0100');
  await expect(row).toContainText('Shared');
});

test('9. offline, shared entries are read-only and personal ones editable', async ({
  device,
}) => {
  const { login } = await seedInstitution(device.servers, SEED_ENTRIES);
  await signIn(device, login);
  await addEntry(device, 'My pager', '555 0150');

  await device.setOffline();

  await expect(device.getText(/read-only\. Last updated /)).toBeVisible();
  await device.tapButtons('Edit', 'Edit My pager');
  await device.fillFields({ Number: '555 0151' });
  await device.tapButtons('Save');
  await expect(device.getButton('Edit My pager')).toContainText('555 0151');
  await expect(device.getText('Blood Bank')).toBeVisible();
  await expect(device.getButton(/Blood Bank/)).toHaveCount(0);
});

test('10. signing out removes the shared entries from that device only', async ({
  device,
  secondDevice,
}) => {
  const { login } = await seedInstitution(device.servers, SEED_ENTRIES);
  await signIn(device, login);
  await signIn(secondDevice, login);
  await addEntry(device, 'My pager', '555 0150');

  await device.tapButtons('Back', 'Settings', 'Sign out');
  await device.tapDialogButton('Sign out');
  await device.tapButtons('Back', 'Phone Book');

  await expect(device.getButton('My pager')).toBeVisible();
  await expect(device.getText('Shared')).toHaveCount(0);
  await addEntry(secondDevice, 'NICU', '555 0118', 'Shared');
  await expect(secondDevice.getButton('Blood Bank')).toBeVisible();
  await expect(secondDevice.getButton('My pager')).toHaveCount(0);
});

test('40 imported numbers reach a second device, and History restores a deleted one', async ({
  device,
  secondDevice,
}) => {
  const { login } = await seedInstitution(device.servers);
  await signIn(device, login);
  await signIn(secondDevice, login);
  await device.tapButtons('Back');

  await test.step('import in under 10 taps from Home', async () => {
    device.tapCount = 0;
    await device.tapButtons('Phone Book', 'Import');
    await chooseSampleFile(device, 'unit-list.csv');
    await device.tapButtons('Add 40 numbers');
    await expect(device.getText('40 numbers imported')).toBeVisible();
    await device.tapButtons('Done');
    expect(device.tapCount).toBeLessThan(10);
  });

  const lastRow = secondDevice.getButton('Maternal transport');

  await test.step('the second device shows the first and the last row', async () => {
    await expect(secondDevice.getButton('Blood Bank')).toBeVisible();
    await secondDevice.fillFields({ 'Search numbers': 'transport' });
    await expect(lastRow).toContainText('202-555-0139 ext. 204');
  });

  await test.step('delete', async () => {
    await device.fillFields({ 'Search numbers': 'transport' });
    await device.tapButtons('Edit', 'Delete Maternal transport');
    await device.tapDialogButton('Delete for everyone');
    await expect(lastRow).toBeHidden();
  });

  await test.step('restore', async () => {
    await device.tapButtons('History', 'Restore Maternal transport');
    await device.tapDialogButton('Restore');
    await expect(lastRow).toContainText('202-555-0139 ext. 204');
  });
});
