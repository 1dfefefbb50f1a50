import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling, type FakeBillingMode } from '../../dev/billing.fake';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { PaywallReason } from '../../src/navigation/types';
import { deviceAdSlot } from '../../src/services/adSlot/device';
import { deviceBilling } from '../../src/services/billing/device';
import { recordFinishedJob } from '../../src/stores/adStore';
import { useDictationStore } from '../../src/stores/dictationStore';
import type { FakeApi } from '../fakes/api';
import { buildAccount } from '../fakes/fixtures';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { answerJobs, translateText } from '../support/translate';
import { expectText, failRoute, getRouteName, renderAccountTab } from './support';

const PURCHASE_ROUTE = 'POST /account/purchases';
const user = buildAccount();
const premiumUser = buildAccount({ plan: 'premium' });

function acceptPurchases(api: FakeApi) {
  api.on(PURCHASE_ROUTE, () => premiumUser);
}

function createBilling(mode: FakeBillingMode) {
  const billing = createFakeBilling();
  billing.setMode(mode);
  return billing;
}

async function renderPaywall(billing = createBilling('succeed'), reason?: PaywallReason) {
  const app = await renderApp({ user, services: { billing }, configureApi: acceptPurchases });
  await act(async () => navigationRef.navigate('Paywall', { reason }));
  return app;
}

describe('Paywall', () => {
  test('says which limit opened it', async () => {
    await renderPaywall(createBilling('succeed'), 'documents_per_month');
    expectText('You’ve used this month’s 5 documents.');
  });

  test('buys the selected plan and returns to its opener', async () => {
    const { services } = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    fireEvent.press(screen.getByLabelText(/^Monthly/));
    await pressButton('Subscribe');
    expect(purchase).toHaveBeenCalledWith('premium_monthly');
    expect(getRouteName()).toBe('Translate');
  });

  test('stays open without an error when the user cancels', async () => {
    await renderPaywall(createBilling('cancel'));
    await pressButton('Subscribe');
    expect(getRouteName()).toBe('Paywall');
    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  test('says when the payment fails', async () => {
    await renderPaywall(createBilling('fail'));
    await pressButton('Subscribe');
    expectText(/payment didn’t go through/);
  });

  test('recovers a purchase that did not reach the server', async () => {
    const { api } = await renderPaywall();
    failRoute(api, PURCHASE_ROUTE, 'timeout');
    await pressButton('Subscribe');
    acceptPurchases(api);
    await pressButton('Restore my purchase');
    expectText('Welcome to Tutti Premium');
  });

  test('does not sell while offline', async () => {
    const { services } = await renderPaywall();
    act(() => services.network.setConnected(false));
    expectText('Offline — connect to subscribe');
    expect(screen.queryAllByText('Subscribe')).toHaveLength(0);
  });

  test('loads the prices again after the store was unreachable', async () => {
    const { services } = await renderPaywall(createBilling('unreachable'));
    services.billing.setMode('succeed');
    await pressButton('Try again');
    expectText('Save 37%');
  });

  test('says that subscriptions are unavailable with the production adapter', async () => {
    await renderPaywall({ ...createFakeBilling(), ...deviceBilling });
    expectText('Subscriptions aren’t available yet');
  });
});

describe('Restore purchases', () => {
  async function renderWithPurchase() {
    const app = await renderAccountTab({ user, configureApi: acceptPurchases });
    await app.services.billing.purchase('premium_yearly');
    return app;
  }

  test('activates an earlier purchase', async () => {
    await renderWithPurchase();
    await pressButton('Restore purchases');
    expectText(/^Premium is active until/);
  });

  test('says when the purchase belongs to another account', async () => {
    const { api } = await renderWithPurchase();
    failRoute(api, PURCHASE_ROUTE, 'purchase_in_use');
    await pressButton('Restore purchases');
    expectText(/belongs to another Tutti account/);
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();
    await pressButton('Restore');
    expectText('There’s no active subscription to restore.');
  });

  test('asks a guest to sign in first', async () => {
    await renderAccountTab();
    await pressButton('Restore purchases');
    expect(getRouteName()).toBe('SignIn');
  });
});

describe('ads', () => {
  async function finishJobs(jobCount: number) {
    await act(async () => Array.from({ length: jobCount }, recordFinishedJob));
  }

  test('the house banner under the results opens the Paywall', async () => {
    await renderApp({ services: { adSlot: deviceAdSlot }, configureApi: answerJobs });
    await translateText('Hello');
    await pressButton(/^Ad: Tutti Premium/);
    expect(getRouteName()).toBe('Paywall');
  });

  test('the fifth job shows an interstitial, also across a restart', async () => {
    const { restartApp } = await renderApp({ configureApi: answerJobs });
    await finishJobs(4);
    await restartApp();
    await translateText('Hello');
    expectText('Interstitial ad');
  });

  test('the four jobs after an interstitial show none', async () => {
    await renderApp({ services: { adSlot: deviceAdSlot } });
    await finishJobs(5);
    await pressButton('Close ad');
    await finishJobs(4);
    expect(getRouteName()).toBe('Translate');
  });

  test('no interstitial shows during voice input', async () => {
    await renderApp();
    act(() => useDictationStore.setState({ isOpen: true }));
    await finishJobs(5);
    expect(getRouteName()).toBe('Translate');
  });

  test('an interstitial does not interrupt another screen', async () => {
    await renderApp();
    await pressTab('Account');
    await finishJobs(5);
    expect(getRouteName()).toBe('Account');
  });

  test('Premium shows no ad', async () => {
    await renderApp({ user: premiumUser, configureApi: answerJobs });
    await finishJobs(4);
    await translateText('Hello');
    expectText('es: Hello');
    expect(screen.queryAllByText(/^(Banner|Interstitial) ad$/)).toHaveLength(0);
  });
});
