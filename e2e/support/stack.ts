import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

const PREVIEW_DIRECTORY =
  process.env.PREVIEW_DIRECTORY ?? path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dev/dist');

export interface Stack {
  apiUrl: string;
  stubUrl: string;
  previewUrl: string;
  stopProcesses: () => Promise<void>;
}

/** Starts the API, worker, stub and preview on free ports, with a database of their own. */
export async function startStack(logPath: string): Promise<Stack> {
  const child = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev.stack', '--preview-directory', PREVIEW_DIRECTORY],
    { cwd: path.join(REPOSITORY_DIRECTORY, 'apps/server') },
  );
  mkdirSync(path.dirname(logPath), { recursive: true });
  child.stderr.pipe(createWriteStream(logPath));
  const exit = once(child, 'exit');

  async function stopProcesses() {
    child.stdin.end();
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    return { ...JSON.parse(line), stopProcesses };
  }
  throw new Error(`dev.stack exited before printing its URLs; see logPath=${logPath}`);
}
