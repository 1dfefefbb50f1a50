import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { apiClient } from '../../src/api/client';
import { ApiError } from '../../src/api/errors';
import type { ServerEvent } from '../../src/api/types';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildUsage } from './fixtures';
import { getLatestSocket, installFakeWebSocket } from './webSocket';

export interface FakeRequest<Body = unknown> {
  body: Body;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
}

/** Returns the response's body, or throws an ApiError to fail the request. */
type Handler<Body = unknown> = (request: FakeRequest<Body>) => unknown;

export interface FakeApi {
  /** Sets the handler of a route such as `GET /documents/:id`. */
  on<Body = unknown>(route: string, handler: Handler<Body>): void;
  getRequests<Body = unknown>(route: string): FakeRequest<Body>[];
  emitEvent(event: ServerEvent): void;
}

function matchRequest(route: string, config: InternalAxiosRequestConfig): FakeRequest | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${config.method?.toUpperCase()} ${config.url}`);
  if (!match) return null;
  return {
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: { ...match.groups },
    query: config.params ?? {},
    headers: config.headers.toJSON(),
  };
}

function convertToAxiosError(error: ApiError, config: InternalAxiosRequestConfig): AxiosError {
  const { code, status, limitName, retryAfterSeconds } = error;
  if (code === 'offline') return new AxiosError(code, AxiosError.ERR_NETWORK, config);
  if (code === 'timeout') return new AxiosError(code, AxiosError.ETIMEDOUT, config);
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, {
    config,
    status: status ?? 400,
    statusText: '',
    headers: { 'retry-after': retryAfterSeconds },
    data: { code, message: code, limitName },
  });
}

function raceWithAbort(response: Promise<unknown>, { signal }: InternalAxiosRequestConfig) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new CanceledError());
    signal?.addEventListener?.('abort', handleAbort);
    response
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener?.('abort', handleAbort));
  });
}

function createDefaultHandlers(): Map<string, Handler> {
  const getUsage = () => {
    const { plan = 'free', planExpiresAt = null } = useSessionStore.getState().user ?? {};
    return buildUsage({ plan, planExpiresAt });
  };
  return new Map<string, Handler>([
    ['GET /health', () => ({})],
    ['GET /usage', getUsage],
    ['GET /account', () => useSessionStore.getState().user],
    ['GET /sync/pull', () => ({ changes: [], revision: 0, hasMore: false })],
    [
      'POST /sync/push',
      () => ({ newerChanges: [], rejectedIds: [], previousRevision: 0, revision: 0 }),
    ],
  ]);
}

/** Replaces the transports only, so the client's interceptors run. Unknown routes answer 404. */
export function installFakeApi(): FakeApi {
  const handlers = createDefaultHandlers();
  const sentConfigs: InternalAxiosRequestConfig[] = [];

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    for (const [route, handler] of handlers) {
      const request = matchRequest(route, config);
      if (request) return handler(request);
    }
    throw new ApiError('not_found', { status: 404 });
  }

  installFakeWebSocket();
  apiClient.defaults.adapter = async (config): Promise<AxiosResponse> => {
    sentConfigs.push(config);
    try {
      const data = await raceWithAbort(handleRequest(config), config);
      return { config, data, status: 200, statusText: '', headers: {} };
    } catch (error) {
      throw error instanceof ApiError ? convertToAxiosError(error, config) : error;
    }
  };

  return {
    on: (route, handler) => void handlers.set(route, handler as Handler),
    getRequests: <Body>(route: string) =>
      sentConfigs.flatMap((config) => matchRequest(route, config) ?? []) as FakeRequest<Body>[],
    emitEvent: (event) => getLatestSocket().onmessage?.({ data: JSON.stringify(event) }),
  };
}
