// Exports the iOS and Android production bundles, and checks their size and their modules.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 5_500_000;
const PRODUCTION_MODULE_PATTERN = /apps\/mobile\/src\//;
const DEV_MODULE_PATTERN = /apps\/mobile\/(dev|tests)\/|node_modules\/react-native-web\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (!sources.some((source) => PRODUCTION_MODULE_PATTERN.test(source))) {
    throw new Error(`${platform}: no source map path matches ${PRODUCTION_MODULE_PATTERN}`);
  }
  if (devModules.length > 0) {
    throw new Error(`${platform}: the bundle holds devModules=${devModules.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform}: byteCount=${byteCount} exceeds ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, no development module`);
}

execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps'], {
  cwd: APP_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.tutti.example' },
  stdio: 'inherit',
});
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
