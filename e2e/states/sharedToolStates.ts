import { chooseSampleFile } from '../support/actions';
import type { Device } from '../support/device';
import { failRequests, stallRequests } from './apiFaults';
import { importUnitList, signInWithEntries } from './institutions';
import type { ScreenStates } from './screenState';

const openImport = async (device: Device) => {
  await signInWithEntries(device);
  await device.tapButtons('Edit', 'Import');
};

const openEmptyHistory = async (device: Device) => {
  await signInWithEntries(device, []);
  await device.tapButtons('History');
};

const openHistory = async (device: Device) => {
  const institution = await signInWithEntries(device);
  await institution.updateEntry('Blood Bank', { number: '(202) 555-0188' });
  await institution.deleteEntry('Pharmacy');
  await device.tapButtons('Edit', 'History');
};

export const SHARED_TOOL_STATES: ScreenStates = {
  import: async device => {
    await openImport(device);
    return device.getButton('Choose file');
  },
  'import-loading': async device => {
    await openImport(device);
    await stallRequests(device, '/phone-entries/imports');
    await chooseSampleFile(device, 'unit-list.csv');
    return device.getButton('Reading the file');
  },
  'import-error': async device => {
    await openImport(device);
    await failRequests(device, '/phone-entries/imports', 413);
    await chooseSampleFile(device, 'unit-list.csv');
    return device.getText(/^This file is larger/);
  },
  'import-preview': async device => {
    await openImport(device);
    await chooseSampleFile(device, 'unit-list.csv');
    return device.getByRole('checkbox', 'Replace Blood Bank');
  },
  'import-preview-row-errors': async device => {
    await openImport(device);
    await chooseSampleFile(device, 'row-errors.csv');
    return device.getText(/^Row 3/);
  },
  'import-result': async device => {
    await importUnitList(device);
    return device.getText('40 numbers imported');
  },
  'history-empty': async device => {
    await openEmptyHistory(device);
    return device.getText('No changes yet');
  },
  'history-loading': async device => {
    await stallRequests(device, '/phone-entries/history');
    await openEmptyHistory(device);
    return device.getText('Loading changes');
  },
  'history-error': async device => {
    await failRequests(device, '/phone-entries/history');
    await openEmptyHistory(device);
    return device.getText('Changes could not be loaded');
  },
  history: async device => {
    await openHistory(device);
    return device.getButton('Restore Pharmacy');
  },
  'history-restore-dialog': async device => {
    await openHistory(device);
    await device.tapButtons('Restore Blood Bank');
    return device.getDialog();
  },
};
