// Migrates the database, then runs the API, the worker, the stub server and Expo together.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

const ENV_FILE = 'apps/server/.env';

// Only this script reads the file, so tests and benchmarks never see vendor keys.
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const { status } = spawnSync('npm run --silent dev:database', { shell: true, stdio: 'inherit' });
if (status !== 0) {
  process.exit(1);
}

const commands = ['api', 'worker', 'stub', 'mobile'].map((name) => ({
  name,
  command: `npm run --silent dev:${name}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
}));
const { result } = concurrently(commands, {
  prefixColors: 'auto',
  padPrefix: true,
  killOthersOn: ['failure', 'success'],
});
await result.catch(() => process.exit(1));
