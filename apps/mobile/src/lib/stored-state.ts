import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

export type DeviceStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

type Edit<State> = (state: State) => State;

export type StoredState<State> = {
  store: StoreApi<State>;
  /** Shows at once. The edit runs again on what the device holds, so it must be pure. */
  change: (edit: Edit<State>) => void;
  /** Resolves once earlier changes are stored, and those made elsewhere are read. */
  sync: () => Promise<State>;
};

/** Every later release reads these rows. A change of shape needs a new number and a migration. */
const VERSION = 0;

function stateIn(row: string | null): object | undefined {
  try {
    return JSON.parse(row ?? "{}").state;
  } catch {
    return undefined;
  }
}

/**
 * State that outlives the app, in one row. Unlike zustand's `persist`, it stores edits and not
 * its own copy, so two browser tabs keep each other's changes.
 */
export function createStoredState<State extends object>(
  storage: DeviceStorage,
  key: string,
  empty: State,
): StoredState<State> {
  const store = createStore<State>(() => empty);
  const unsaved: Edit<State>[] = [];
  let lastSync = Promise.resolve();

  function withUnsaved(state: State): State {
    return unsaved.reduce((edited, edit) => edit(edited), state);
  }

  async function readAndWrite(): Promise<void> {
    const row = await storage.getItem(key);
    const count = unsaved.length;
    const state = withUnsaved({ ...empty, ...stateIn(row) });
    if (count > 0) await storage.setItem(key, JSON.stringify({ state, version: VERSION }));
    unsaved.splice(0, count);
    store.setState(replaceEqualDeep(store.getState(), withUnsaved(state)), true);
  }

  function sync(): Promise<State> {
    // On a full disk the edits stay in memory, and the next sync tries them again.
    lastSync = lastSync.then(readAndWrite).catch(() => undefined);
    return lastSync.then(store.getState);
  }

  function change(edit: Edit<State>): void {
    unsaved.push(edit);
    store.setState(edit, true);
    void sync();
  }

  void sync();
  return { store, change, sync };
}
