import { setStringAsync } from 'expo-clipboard';
import { Appearance, Share } from 'react-native';

import { deviceSystemAppearance } from '../../src/services/systemAppearance/device';
import { deviceTextSharing } from '../../src/services/textSharing/device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copying writes the text to the clipboard', async () => {
  await deviceTextSharing.copyText('Hola\n🎉');
  expect(setStringAsync).toHaveBeenCalledWith('Hola\n🎉');
});

test('sharing opens the share sheet with the text', async () => {
  const openShareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceTextSharing.shareText('Hola');
  expect(openShareSheet).toHaveBeenCalledWith({ message: 'Hola' });
});

test('the system appearance removes the colour scheme override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  deviceSystemAppearance.setAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
