import { type ReactNode, useState } from "react";

import { useOnline } from "@/lib/connectivity";
import { useAction } from "@/lib/use-action";

import { ConfirmSheet } from "./confirm-sheet";
import { OfflineNote } from "./offline-note";
import { showToast } from "./toast";

export type ConfirmTexts = Record<"title" | "message" | "confirm" | "done", string>;

/** A change that asks first, and shows a failure in the question's sheet. Render `sheet` anywhere. */
export function useConfirmedAction(
  texts: ConfirmTexts,
  perform: () => Promise<unknown>,
): { ask: () => void; sheet: ReactNode } {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const action = useAction({
    mutationFn: perform,
    onSuccess() {
      setAsking(false);
      showToast(texts.done);
    },
  });

  return {
    ask() {
      action.reset();
      setAsking(true);
    },
    sheet: (
      <ConfirmSheet
        visible={asking}
        danger
        title={texts.title}
        message={texts.message}
        confirmLabel={texts.confirm}
        busy={action.busy}
        disabled={!online}
        error={online && action.error}
        onConfirm={() => action.run()}
        onClose={() => setAsking(false)}
      >
        <OfflineNote action="change" />
      </ConfirmSheet>
    ),
  };
}
