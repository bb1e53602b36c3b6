import SystemClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies the text unchanged', () => {
  clipboard.copyText('(202) 555-0100');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('(202) 555-0100');
});
