import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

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

// Drawing the icons' paths is a large part of every render.
jest.mock('react-native-svg', () => {
  const names = ['Svg', 'Circle', 'Ellipse', 'G', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  const gradientNames = ['Defs', 'LinearGradient', 'Stop'];
  const components = Object.fromEntries([...names, ...gradientNames].map((name) => [name, name]));
  return { __esModule: true, default: 'Svg', ...components };
});

// Reanimated warns about a scroll view without a native tag.
ScrollView.prototype.getScrollableNode = () => 1;

// React captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// React times every fiber, and the preset's jest.fn() would record each of those calls.
performance.now = Date.now;

// These library components set their own state from timers, which no test can wrap in act().
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...values) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!isActWarning || !TIMER_DRIVEN_COMPONENTS.includes(values[0])) logError(message, ...values);
};

configure({ asyncUtilTimeout: 10_000 });
