import { type ReactNode, useState } from "react";

import { Button, type ButtonProps } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { showToast } from "@/components/toast";
import { useOnline } from "@/lib/connectivity";
import { useAction } from "@/lib/use-action";

import { OfflineNote } from "./offline-note";

type Props = Pick<ButtonProps, "variant" | "icon" | "style" | "aria-label"> & {
  texts: Record<"button" | "title" | "message" | "confirm" | "done", string>;
  perform: () => Promise<unknown>;
};

/** A button that asks first, and shows a failure in the question's sheet. */
export function ConfirmedAction({ texts, perform, ...button }: Props): ReactNode {
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const action = useAction({
    mutationFn: perform,
    onSuccess() {
      setAsking(false);
      showToast(texts.done);
    },
  });

  return (
    <>
      <Button
        variant="secondary"
        {...button}
        label={texts.button}
        onPress={() => {
          action.reset();
          setAsking(true);
        }}
      />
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
    </>
  );
}
