import type { PublicUser } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { useAction } from "@/lib/use-action";

import { refreshAfterModerating } from "./moderation-queries";

type Props = Pick<ButtonProps, "style"> & { user: PublicUser };

export function ResetProfileButton({ user, style }: Props): ReactNode {
  const { t } = useTranslation("moderation");
  const [asking, setAsking] = useState(false);
  const reset = useAction({
    mutationFn: () => api.resetProfile({ id: user.id }),
    onSuccess: () => {
      setAsking(false);
      showToast(t("reset.done"));
      return refreshAfterModerating();
    },
  });
  return (
    <>
      <Button
        variant="danger"
        label={t("reset.open")}
        onPress={() => setAsking(true)}
        style={style}
      />
      <ConfirmSheet
        visible={asking}
        danger
        title={t("reset.title", { name: user.displayName })}
        message={t("reset.message")}
        confirmLabel={t("reset.confirm")}
        busy={reset.busy}
        error={reset.error}
        onConfirm={reset.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
