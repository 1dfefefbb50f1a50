import { create, isAxiosError } from 'axios';

import { convertToApiError, type ApiError } from './errors';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Omits the session token and the install id. */
    isAnonymous?: boolean;
  }
}

const DEFAULT_TIMEOUT_MS = 10_000;

export interface Credentials {
  sessionToken: string | null;
  installId: string;
}

interface ApiClientOptions {
  baseUrl: string;
  getCredentials: () => Credentials;
  /** Called for a 401 to the current session token. */
  onSessionRejected: (error: ApiError) => void;
  /** Called after each request with whether it reached the server. */
  onReachabilityChange: (isReachable: boolean) => void;
}

let options: ApiClientOptions | undefined;

export const apiClient = create({
  timeout: DEFAULT_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function configureApiClient(clientOptions: ApiClientOptions): void {
  options = clientOptions;
  apiClient.defaults.baseURL = clientOptions.baseUrl;
}

export function getApiUrl(path: string): string {
  return apiClient.getUri({ url: path });
}

export function getAuthHeaders(): Record<string, string> {
  if (!options) throw new Error('getAuthHeaders was called before configureApiClient');
  const { sessionToken, installId } = options.getCredentials();
  return {
    'X-Install-Id': installId,
    ...(sessionToken !== null && { Authorization: `Bearer ${sessionToken}` }),
  };
}

apiClient.interceptors.request.use(
  (config) => {
    if (!config.isAnonymous) config.headers.set(getAuthHeaders());
    return config;
  },
  null,
  // A request carries the session of the moment of the call, never that of a later sign-in.
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    options?.onReachabilityChange(true);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = convertToApiError(error);
    if (apiError.code === 'offline') options?.onReachabilityChange(false);
    if (apiError.status !== null) options?.onReachabilityChange(true);

    const sentHeader = error.config?.headers.Authorization;
    if (apiError.status === 401 && sentHeader && sentHeader === getAuthHeaders().Authorization) {
      options?.onSessionRejected(apiError);
    }
    throw apiError;
  },
);
