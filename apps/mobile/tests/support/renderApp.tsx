import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Account } from '../../src/api/types';
import { App } from '../../src/App';
import type { TabParamList } from '../../src/navigation/types';
import { installFakeApi, type FakeApi } from '../fakes/api';
import { createFakeServices, type FakeServices } from './services';
import { resetStores } from './zustandMock';

export interface RenderAppOptions {
  /** Starts signed in as this account. */
  user?: Account;
  services?: Partial<FakeServices>;
  /** Sets the handlers that the app needs while it starts. */
  configureApi?: (api: FakeApi) => void;
  accountFooter?: ReactNode;
}

/** Runs the pending promise callbacks and the renders that they cause. */
export async function flushPromises() {
  await act(async () => {});
}

/** Renders the whole app as a fresh install, and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = { ...createFakeServices(options.user), ...options.services };
  const api = installFakeApi();
  options.configureApi?.(api);

  async function launchApp(storedEntries: [string, string][]) {
    resetStores();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storedEntries);
    await services.database.openDatabase();
    render(<App services={services} accountFooter={options.accountFooter} />);
    await flushPromises();
  }

  /** Keeps only what is stored on the device. */
  async function restartApp() {
    screen.unmount();
    await flushPromises();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await launchApp(entries as [string, string][]);
  }

  await launchApp([]);
  return { api, services, restartApp };
}

/** Returns the first match, since on iOS a tab with the same text is a button too. */
export function getButton(name: string | RegExp) {
  return screen.getAllByRole('button', { name })[0]!;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await waitFor(() => getButton(name)));
  await flushPromises();
}

export async function pressTab(name: keyof TabParamList) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
  await flushPromises();
}
