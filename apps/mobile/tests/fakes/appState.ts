import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are still subscribed to the preset's AppState mock. */
export async function emitAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => !results[index]?.value.remove.mock.lastCall);
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
}
