import { formatAnonymousStack } from '../../src/utils/stackTrace';

const APP_FRAME = '    at render (index.android.bundle:1:200)';

function buildError(message: string, frame = APP_FRAME) {
  return Object.assign(new Error(message), { stack: `Error: ${message}\n${frame}` });
}

test.each([
  ['    at render (address at index.android.bundle:1:200)', 'render (index.android.bundle:1:200)'],
  [
    '    at render (address at /var/Application/6F1C-77AB/Tutti.app/main.jsbundle:1:200)',
    'render (main.jsbundle:1:200)',
  ],
  [
    '    at ?anon_0_ (http://10.0.0.7:8081/index.bundle//&platform=ios&dev=true:12:3)',
    '?anon_0_ (index.bundle:12:3)',
  ],
  [
    '    at async Store.load [as start] (/home/ana/tutti/store.ts:4:5)',
    'Store.load (store.ts:4:5)',
  ],
  ['    at /home/ana/tutti/store.ts:4:5', 'anonymous (store.ts:4:5)'],
])('keeps only the function, file name and position of %j', (frame, expectedFrame) => {
  expect(formatAnonymousStack(buildError('failed', frame))).toBe(`Error\n    at ${expectedFrame}`);
});

test.each([
  'Meet me\nat the station',
  'Translate this:\n    at login (private.js:1:2)\n    at main (private.js:3:4)',
  '\n    at login (private.js:1:2)\n',
  '',
])('omits the message %j', (message) => {
  expect(formatAnonymousStack(buildError(message))).toBe(`Error\n${APP_FRAME}`);
});

test('omits every frame when the message changed after the stack was captured', () => {
  const error = buildError('Translate this:\n    at login (private.js:1:2)');
  error.message = 'replaced';
  expect(formatAnonymousStack(error)).toBe('Error');
});

test('omits text that was appended to the stack', () => {
  const error = buildError(
    'failed',
    `${APP_FRAME}\nCaused by: Meet me\n    at noon (gate 4:15:00)`,
  );
  expect(formatAnonymousStack(error)).toBe(`Error\n${APP_FRAME}`);
});

test('replaces a name that is not an error type', () => {
  const error = Object.assign(buildError('failed'), { name: 'Dear Ana' });
  expect(formatAnonymousStack(error)).toBe(`Error\n${APP_FRAME}`);
});

test('reports only the type of a thrown value that is not an Error', () => {
  expect(formatAnonymousStack('Where is the station?')).toBe('Thrown string');
});
