import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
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
