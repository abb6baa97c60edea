import { type HistoryPage, type HistoryQuery, limits, type Message } from "@tabletop/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createBackoff, isFinalRefusal } from "./backoff";
import {
  hasGap,
  hasOlder,
  type Timeline,
  unbrokenEnd,
  unhiddenSeqs,
  withHidden,
  withMessage,
  withPage,
} from "./timeline";

type State = {
  timeline: Timeline;
  /** False until the device or the server has supplied the latest page. */
  loaded: boolean;
  loadingOlder: boolean;
  /** Why the last request failed. */
  error: Error | null;
};

/** One conversation's stored messages. Events show at once, and the server's pages have the last word. */
export type History = {
  store: StoreApi<State>;
  receive: (message: Message) => void;
  setHidden: (messageId: string, hidden: boolean) => void;
  edit: (change: (timeline: Timeline) => Timeline) => void;
  /** Fetches whatever was missed, however much. */
  catchUp: () => void;
  /** Also reads the latest page again, whose names, pictures and cards may have changed. */
  refresh: () => void;
  loadOlder: () => void;
  /** Drops all but the latest page. */
  trim: () => void;
};

type Options = {
  userId: string;
  saved?: Timeline;
  /** False once the account has signed out; nothing more is asked then. */
  isActive: () => boolean;
  fetchPage: (query: HistoryQuery) => Promise<HistoryPage>;
};

export function createHistory({ userId, saved, isActive, fetchPage }: Options): History {
  const store = createStore<State>(() => ({
    timeline: saved ?? [],
    loaded: saved !== undefined,
    loadingOlder: false,
    error: null,
  }));
  const held = (): Timeline => store.getState().timeline;
  const backoff = createBackoff(() => request(fillGaps));
  const waiting = new Set<() => Promise<void>>();
  let lastJob = Promise.resolve();
  let moderations = 0;

  function edit(change: (timeline: Timeline) => Timeline): void {
    store.setState({ timeline: change(held()) });
  }

  async function load(query: HistoryQuery): Promise<HistoryPage> {
    const moderationsBefore = moderations;
    const page = await fetchPage(query);
    // An answer from before a message was hidden would bring it back.
    if (moderations !== moderationsBefore) return load(query);
    store.setState({ timeline: withPage(held(), page, userId), loaded: true, error: null });
    return page;
  }

  async function restoreUnhidden({ hiddenSeqs }: HistoryPage): Promise<void> {
    for (const seq of unhiddenSeqs(held(), hiddenSeqs)) await load({ after: seq - 1, limit: 1 });
  }

  async function loadLatest(): Promise<void> {
    await restoreUnhidden(await load({}));
    if (hasGap(held())) await fillGaps();
  }

  async function fillGaps(): Promise<void> {
    if (!store.getState().loaded) return loadLatest();
    const page = await load({ after: unbrokenEnd(held()), limit: limits.historyPageMax });
    return page.items.length === limits.historyPageMax ? fillGaps() : restoreUnhidden(page);
  }

  async function loadOlderPage(): Promise<void> {
    try {
      if (hasOlder(held())) await load({ before: held()[0]?.seq });
    } finally {
      store.setState({ loadingOlder: false });
    }
  }

  function fail(error: Error): void {
    if (isFinalRefusal(error)) return store.setState({ timeline: [], loaded: false, error });
    store.setState({ error });
    backoff.retryAfter(error);
  }

  /** Jobs run one at a time, so that answers apply in the order asked. Equal waiting jobs become one. */
  function request(job: () => Promise<void>): void {
    if (waiting.has(job)) return;
    waiting.add(job);
    lastJob = lastJob.then(async () => {
      waiting.delete(job);
      if (!isActive()) return;
      await job().catch(fail);
      if (!store.getState().error) backoff.reset();
    });
  }

  return {
    store,
    edit,
    catchUp: () => request(fillGaps),
    refresh: () => request(loadLatest),
    trim: () => edit((timeline) => timeline.slice(-limits.historyPageSize)),
    receive(message) {
      if (isFinalRefusal(store.getState().error)) return request(fillGaps);
      edit((timeline) => withMessage(timeline, message));
      if (hasGap(held())) request(fillGaps);
    },
    setHidden(messageId, hidden) {
      moderations++;
      if (hidden) edit((timeline) => withHidden(timeline, messageId, userId));
      request(fillGaps);
    },
    loadOlder() {
      if (store.getState().loadingOlder || !hasOlder(held())) return;
      store.setState({ loadingOlder: true });
      request(loadOlderPage);
    },
  };
}
