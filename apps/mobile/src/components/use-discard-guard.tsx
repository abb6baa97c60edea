import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./confirm-sheet";

type Guard = {
  /** Render it anywhere in the screen. */
  sheet: ReactNode;
  /** Call it after a save, before leaving. */
  release: () => void;
};

/** Asks before a screen with unsaved input is left. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => void): Guard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else setHeld(action);
  });

  return {
    release: () => {
      released.current = true;
    },
    sheet: (
      <ConfirmSheet
        visible={held !== null}
        danger
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("discard.cancel")}
        onClose={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          onDiscard?.();
          if (held) navigation.dispatch(held);
        }}
      />
    ),
  };
}
