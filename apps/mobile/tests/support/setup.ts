import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./ModalMock'));
jest.mock('zustand', () => jest.requireActual('./zustandMock'));

// These library components set their own state from timers, which no test can wrap in act().
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!isActWarning || !TIMER_DRIVEN_COMPONENTS.includes(values[0])) logError(message, ...values);
};

configure({ asyncUtilTimeout: 10_000 });
