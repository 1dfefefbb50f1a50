import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { showToast } from '../../src/stores/toastStore';
import { installFakeApi } from '../fakes/api';
import { pressButton, renderApp } from '../support/renderApp';
import { createFakeServices } from '../support/services';
import { getSourceInput, pressMenuRow } from '../support/translate';

test('Try again starts the app after the database failed to open', async () => {
  installFakeApi();
  const services = createFakeServices();
  await services.database.openDatabase();
  jest.spyOn(services.database, 'openDatabase').mockRejectedValueOnce(new Error('disk is full'));
  render(<App services={services} />);
  await pressButton('Try again');
  expect(getSourceInput()).toBeOnTheScreen();
});

test('a toast that appears over a sheet outlasts the sheet', async () => {
  await renderApp();
  await pressButton('Options');
  act(() => showToast('Term deleted', { action: { label: 'Undo', onPress: jest.fn() } }));
  await pressMenuRow('Done');
  expect(screen.getByText('Term deleted')).toBeOnTheScreen();
});

test('iOS mounts the toast overlay after the modal screen that it must cover', async () => {
  await renderApp();
  await act(async () => navigationRef.navigate('Paywall'));
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);

  act(() => showToast('The payment didn’t go through.'));

  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Options');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('going offline is announced', async () => {
  const { services } = await renderApp();

  act(() => services.network.setConnected(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Offline — connect to translate',
  );
});
