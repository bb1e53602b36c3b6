import { expect } from '@playwright/test';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../../dev/server/environment';
import type { Credentials } from '../../src/services/api/types';
import type { Device } from './device';

export const ACCEPT_LABEL =
  'I am a licensed healthcare provider and understand';

export const openHome = async (device: Device, query?: string) => {
  await device.launch(query);
  await device.tapButtons(ACCEPT_LABEL);
};

export const openPhoneBook = async (device: Device, query?: string) => {
  await openHome(device, query);
  await device.tapButtons('Phone Book');
};

export const submitLogin = async (device: Device, login: Credentials) => {
  await openPhoneBook(device);
  await device.tapButtons('Sign in');
  await device.fillFields({
    Username: login.username,
    Password: login.password,
  });
  await device.tapButtons('Sign in');
};

/** From a fresh install to the Phone Book, with the shared entries downloaded. */
export const signIn = async (device: Device, login: Credentials) => {
  await submitLogin(device, login);
  await expect(device.getByRole('heading', 'Phone Book')).toBeVisible();
  await expect(device.getText(/Downloading|Checking for changes/)).toBeHidden();
};

export const addEntry = async (
  device: Device,
  label: string,
  number: string,
  scope?: 'Shared',
) => {
  await device.tapButtons(/^Add( number)?$/);
  if (scope) {
    await device.tap(device.getByRole('radio', scope));
  }
  await device.fillFields({ Label: label, Number: number });
  await device.tapButtons('Save');
  await expect(device.getButton(label)).toBeVisible();
};

export const getCheckbox = (device: Device, textStart: string) =>
  device.getByRole('checkbox', new RegExp(`^${textStart}`));

export const tapCheckbox = (device: Device, textStart: string) =>
  device.tap(getCheckbox(device, textStart));

export const tapTab = (device: Device, title: string) =>
  device.tap(device.getByRole('tab', title));

/** Picks a file of the importer's samples. The pick counts as one tap. */
export const chooseSampleFile = async (device: Device, fileName: string) => {
  const [fileChooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.tapButtons('Choose file'),
  ]);
  device.tapCount += 1;
  await fileChooser.setFiles(
    path.join(SERVER_DIRECTORY, 'tests/imports/samples', fileName),
  );
};
