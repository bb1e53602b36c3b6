import { TEST_LOGIN } from '../../dev/testLogin';
import { openPhoneBook, submitLogin } from '../support/actions';
import type { Device } from '../support/device';
import { allowHttpStatus, failRequests, stallRequests } from './apiFaults';
import { signInWithEntries } from './institutions';
import type { ScreenStates } from './screenState';

const openNewEntry = async (device: Device) => {
  await openPhoneBook(device);
  await device.tapButtons('Add');
};

const editSharedEntry = async (device: Device) => {
  const institution = await signInWithEntries(device);
  await device.tapButtons('Edit', 'Edit Blood Bank');
  await device.fillFields({ Number: '(202) 555-0177' });
  return institution;
};

export const FORM_STATES: ScreenStates = {
  editor: async device => {
    await openNewEntry(device);
    return device.getButton('Save');
  },
  'editor-invalid': async device => {
    await openNewEntry(device);
    await device.fillFields({ Label: '', Number: '12' });
    await device.tapButtons('Save');
    return device.getText(/3–20\sdigits/);
  },
  'editor-linked-checklists-sheet': async device => {
    await openNewEntry(device);
    await device.tapButtons('Linked checklists');
    return device.getDialog();
  },
  'editor-discard-dialog': async device => {
    await openNewEntry(device);
    await device.fillFields({ Number: '555 0100' });
    await device.tapButtons('Back');
    return device.getDialog();
  },
  'editor-offline': async device => {
    await editSharedEntry(device);
    await device.setOffline();
    return device.getText(/saved only with a connection/);
  },
  'editor-error': async device => {
    await editSharedEntry(device);
    await failRequests(device, '/phone-entries/*');
    await device.tapButtons('Save');
    return device.getText(/^Not saved/);
  },
  'editor-conflict-dialog': async device => {
    const institution = await editSharedEntry(device);
    await institution.updateEntry('Blood Bank', { number: '(202) 555-0188' });
    allowHttpStatus(device, 409);
    await device.tapButtons('Save');
    return device.getButton('Save mine');
  },
  'editor-deleted-dialog': async device => {
    const institution = await editSharedEntry(device);
    await institution.deleteEntry('Blood Bank');
    allowHttpStatus(device, 404);
    await device.tapButtons('Save');
    return device.getButton('Add it again');
  },
  'editor-unshare-dialog': async device => {
    await editSharedEntry(device);
    await device.tap(device.getByRole('radio', 'Personal'));
    await device.tapButtons('Save');
    return device.getButton('Stop sharing');
  },
  'sign-in': async device => {
    await openPhoneBook(device);
    await device.tapButtons('Sign in');
    return device.getButton('Show password');
  },
  'sign-in-loading': async device => {
    await stallRequests(device, '/auth/login');
    await submitLogin(device, TEST_LOGIN);
    return device
      .getButton('Sign in')
      .and(device.page.locator('[aria-busy=true]'));
  },
  'sign-in-refused': async device => {
    const login = await device.servers.createInstitution();
    allowHttpStatus(device, 401);
    await submitLogin(device, { ...login, password: 'wrong-password' });
    return device.getText(/^Sign-in failed/);
  },
};
