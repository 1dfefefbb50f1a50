import { AxiosError, type AxiosResponse } from 'axios';

import { apiClient } from '../../src/api/client';
import { ApiError, convertToApiError } from '../../src/api/errors';
import { subscribeToEvent } from '../../src/api/events';
import { useNetworkStore } from '../../src/stores/networkStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { useUsageStore } from '../../src/stores/usageStore';
import { FakeWebSocket, getLatestSocket } from '../fakes/webSocket';
import { advanceTime, ana, failRoute, signIn, startDataLayer } from './dataLayer';

describe('API client', () => {
  test('sends the session token and the install id', async () => {
    const { api } = await startDataLayer(ana);
    expect(api.getRequests('GET /usage')[0]?.headers).toMatchObject({
      Authorization: `Bearer ${ana.id}`,
      'X-Install-Id': useSessionStore.getState().installId,
    });
  });

  test('sends neither with an anonymous request', async () => {
    const { api } = await startDataLayer(ana);
    await apiClient.get('/health', { isAnonymous: true });
    expect(api.getRequests('GET /health')[0]?.headers).toEqual({ Accept: expect.any(String) });
  });

  test('reports the limit of a 402', async () => {
    const { api } = await startDataLayer();
    const details = { status: 402, limitName: 'engines' } as const;
    api.on('POST /translate', () => Promise.reject(new ApiError('limit_exceeded', details)));
    await expect(apiClient.post('/translate')).rejects.toMatchObject({
      code: 'limit_exceeded',
      ...details,
    });
  });

  test.each(['offline', 'timeout'] as const)('reports %s without a status', async (code) => {
    const { api } = await startDataLayer();
    failRoute(api, 'GET /usage', code);
    await expect(apiClient.get('/usage')).rejects.toMatchObject({ code, status: null });
  });

  test('reports an aborted request as cancelled', async () => {
    await startDataLayer();
    const controller = new AbortController();
    const request = apiClient.get('/usage', { signal: controller.signal });
    controller.abort();
    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('reports a request whose signal was already aborted as cancelled', async () => {
    await startDataLayer();
    const controller = new AbortController();
    controller.abort();
    const request = apiClient.get('/usage', { signal: controller.signal });
    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  test.each([
    [502, 'service_unavailable'],
    [413, 'request_too_large'],
  ])('reports a proxy’s %i page as %s', (status, code) => {
    const response = { status, data: '<html></html>', headers: {} } as AxiosResponse;
    expect(convertToApiError(new AxiosError('', '', undefined, null, response)).code).toBe(code);
  });
});

describe('network state', () => {
  const isOffline = () => useNetworkStore.getState().isOffline;

  test('follows the device’s connectivity', async () => {
    const { network } = await startDataLayer();
    network.setConnected(false);
    expect(isOffline()).toBe(true);
    network.setConnected(true);
    expect(isOffline()).toBe(false);
  });

  test('is offline from a failed request until the server answers a probe', async () => {
    const { api } = await startDataLayer();
    failRoute(api, 'GET /usage', 'offline');
    failRoute(api, 'GET /health', 'timeout');
    await useUsageStore.getState().refreshUsage();
    await advanceTime(60_000);
    expect(isOffline()).toBe(true);

    api.on('GET /health', () => ({}));
    failRoute(api, 'GET /usage', 'internal_error', 500);
    await advanceTime(8_000);
    expect(isOffline()).toBe(false);
  });

  test('spaces its requests when only one route keeps failing', async () => {
    const { api } = await startDataLayer(ana);
    failRoute(api, 'GET /usage', 'offline');
    await useUsageStore.getState().refreshUsage();
    await advanceTime(60_000);
    expect(api.getRequests('GET /usage').length).toBeLessThan(20);
  });

  test('stays online after a timeout', async () => {
    const { api } = await startDataLayer();
    failRoute(api, 'GET /usage', 'timeout');
    await useUsageStore.getState().refreshUsage();
    expect(isOffline()).toBe(false);
  });
});

describe('event socket', () => {
  test('authenticates in its first message, not in its URL', async () => {
    await startDataLayer(ana);
    getLatestSocket().onopen?.();
    expect(getLatestSocket()).toMatchObject({
      url: 'wss://api.tutti.test/events',
      sentMessages: [{ sessionToken: ana.id, installId: useSessionStore.getState().installId }],
    });
  });

  test('delivers only events of the subscribed type', async () => {
    const { api } = await startDataLayer();
    const listener = jest.fn();
    const unsubscribe = subscribeToEvent('sync_changed', listener);
    api.emitEvent({ type: 'ready' });
    api.emitEvent({ type: 'sync_changed' });
    unsubscribe();
    expect(listener.mock.calls).toEqual([[{ type: 'sync_changed' }]]);
  });

  test('is replaced on sign-in', async () => {
    await startDataLayer();
    await signIn(ana);
    expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
  });

  test('reconnects with a delay that grows up to 30 s', async () => {
    await startDataLayer();
    for (const maxDelayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
      getLatestSocket().close(1006);
      await advanceTime(maxDelayMs / 2 - 1);
      expect(getLatestSocket().isClosed).toBe(true);
      await advanceTime(maxDelayMs / 2 + 1);
      expect(getLatestSocket().isClosed).toBe(false);
    }
  });
});
