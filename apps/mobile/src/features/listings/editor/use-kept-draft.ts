import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

import { useCurrentUser } from "@/lib/current-user";
import { createStoredState } from "@/lib/stored-state";

import type { ListingDraft } from "./listing-draft";

type Row = { draft: ListingDraft | null };

export type KeptDraft = Row & {
  /** Null forgets it. */
  keep: (draft: ListingDraft | null) => void;
};

/** The account's unpublished listing as it was on opening. Undefined until the device is read. */
export function useKeptDraft(): KeptDraft | undefined {
  const userId = useCurrentUser().id;
  const [kept, setKept] = useState<KeptDraft>();

  useEffect(() => {
    const row = createStoredState<Row>(AsyncStorage, `listing-draft:${userId}`, { draft: null });
    const keep: KeptDraft["keep"] = (draft) => row.change(() => ({ draft }));
    void row.sync().then(({ draft }) => setKept({ draft, keep }));
  }, [userId]);

  return kept;
}
