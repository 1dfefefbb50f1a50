import type { StateCreator } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const storeResetters: (() => void)[] = [];

function createResettableStore<State>(createState: StateCreator<State>) {
  const store = zustand.create(createState);
  storeResetters.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { useStore } = zustand;

export function create<State>(createState?: StateCreator<State>) {
  return createState ? createResettableStore(createState) : createResettableStore;
}

/** Returns every store to its initial state. */
export function resetStores() {
  storeResetters.forEach((resetStore) => resetStore());
}
