import Constants from 'expo-constants';

const API_PORT = 8000;

export function getBrowserApiUrl(): string {
  return localStorage.getItem('tutti.dev.apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
}

/** A phone reaches the API on the computer that serves its bundle. */
export function getDeviceApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${API_PORT}`;
}
