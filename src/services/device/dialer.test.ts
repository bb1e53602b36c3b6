import { Linking } from 'react-native';
import { dialer } from './dialer';

const DIAL_URL = 'tel:5550100,12';

test('passes the pause and extension to the system unencoded', async () => {
  await dialer.dial(DIAL_URL);

  expect(Linking.openURL).toHaveBeenLastCalledWith(DIAL_URL);
});

test('rejects when the system cannot open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(dialer.dial(DIAL_URL)).rejects.toThrow('No Activity found');
});

test.each([true, false])(
  'canDial resolves to %s when canOpenURL does',
  async expected => {
    Linking.canOpenURL.mockResolvedValueOnce(expected);

    expect(await dialer.canDial(DIAL_URL)).toBe(expected);
    expect(Linking.canOpenURL).toHaveBeenLastCalledWith(DIAL_URL);
  },
);

test('canDial resolves to false when canOpenURL rejects', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await dialer.canDial(DIAL_URL)).toBe(false);
});
