import type { RecordKind } from '../database/records';
import { createEmitter } from '../utils/emitter';

type Reloader = () => void | Promise<void>;

const reloaders = new Map<RecordKind, Reloader>();

/** Emitted after an edit on this device that sync has to push. */
export const localEdits = createEmitter();

/** Registers the function that refreshes the store of `kind` from the database. */
export function registerReloader(kind: RecordKind, reloader: Reloader): void {
  reloaders.set(kind, reloader);
}

/** Resolves when the stores of `kinds` show what the database holds. */
export async function reloadStores(kinds: readonly RecordKind[]): Promise<void> {
  await Promise.all(kinds.map(async (kind) => reloaders.get(kind)?.()));
}
