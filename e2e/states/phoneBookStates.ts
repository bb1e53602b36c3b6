import { addEntry, openPhoneBook, submitLogin } from '../support/actions';
import type { Device } from '../support/device';
import { seedInstitution } from '../support/institution';
import { failRequests, stallRequests } from './apiFaults';
import {
  importUnitList,
  LONGEST_LABEL,
  signInWithEntries,
  signInWithLongestText,
} from './institutions';
import type { ScreenStates } from './screenState';

const openMixedList = async (device: Device) => {
  await signInWithEntries(device);
  await addEntry(device, 'My pager', '555 0150');
};

const openFullList = async (device: Device) => {
  await importUnitList(device);
  await device.tapButtons('Done');
};

export const PHONE_BOOK_STATES: ScreenStates = {
  'phone-book-empty': async device => {
    await openPhoneBook(device);
    return device.getText(/^No numbers yet/);
  },
  'phone-book-empty-signed-in': async device => {
    await signInWithEntries(device, []);
    return device.getButton('Import');
  },
  'phone-book-loading': async device => {
    const { login } = await seedInstitution(device.servers);
    await stallRequests(device, '/phone-entries');
    await submitLogin(device, login);
    return device.getText(/^Downloading/);
  },
  'phone-book': async device => {
    await openMixedList(device);
    return device.getButton('Blood Bank');
  },
  'phone-book-full': async device => {
    await openFullList(device);
    return device.getButton('Blood Bank');
  },
  'phone-book-search-empty': async device => {
    await openFullList(device);
    await device.fillFields({ 'Search numbers': 'zzz' });
    return device.getText('No number found');
  },
  'phone-book-longest-text': async device => {
    await signInWithLongestText(device);
    return device.getButton(LONGEST_LABEL);
  },
  'phone-book-error': async device => {
    await signInWithEntries(device);
    await failRequests(device, '/phone-entries');
    await device.tapButtons('Back', 'Phone Book');
    return device.getButton('Try again');
  },
  'phone-book-offline': async device => {
    await openMixedList(device);
    await device.setOffline();
    await device.tapButtons('Edit');
    return device.getText(/^Offline\./);
  },
  'phone-book-editing': async device => {
    await openMixedList(device);
    await device.tapButtons('Edit');
    return device.getButton('Delete Blood Bank');
  },
  'phone-book-editing-longest-text': async device => {
    await signInWithLongestText(device);
    await device.tapButtons('Edit');
    return device.getButton(`Delete ${LONGEST_LABEL}`);
  },
  'phone-book-move-sheet': async device => {
    await signInWithEntries(device);
    await device.tapButtons('Edit', 'Move MTP');
    return device.getDialog();
  },
  'phone-book-delete-dialog': async device => {
    await signInWithLongestText(device);
    await device.tapButtons('Edit', `Delete ${LONGEST_LABEL}`);
    return device.getDialog();
  },
  'call-sheet': async device => {
    await signInWithEntries(device);
    await device.tapButtons('Blood Bank');
    return device.getButton('Call');
  },
  'call-sheet-longest-text': async device => {
    await signInWithLongestText(device);
    await device.tapButtons(LONGEST_LABEL);
    return device.getButton('Call');
  },
  'call-sheet-house-code': async device => {
    await signInWithEntries(device);
    await device.tapButtons('OB Code');
    return device.getText('From a hospital phone');
  },
  'call-sheet-no-dialer': async device => {
    await openPhoneBook(device, '?dialer=none');
    await addEntry(device, 'Blood Bank', '555 0100');
    await device.tapButtons('Blood Bank');
    return device.getText('Calling not available on this device');
  },
  'call-sheet-removed': async device => {
    const institution = await signInWithEntries(device);
    await device.tapButtons('Blood Bank');
    await institution.deleteEntry('Blood Bank');
    return device.getText('Number removed');
  },
};
