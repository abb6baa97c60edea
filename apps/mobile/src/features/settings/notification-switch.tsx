import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/list-row";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { describeError } from "@/lib/errors";
import { setSessionUser } from "@/lib/session";

type Props = { setting: "notifyMessages" | "notifyApplications" };

/** Flips at once, and flips back if the server doesn't store it. */
export function NotificationSwitch({ setting }: Props): ReactNode {
  const { t } = useTranslation("settings");
  const stored = useCurrentUser()[setting];
  const change = useMutation({
    // Quick flips reach the server in order.
    scope: { id: "notifications" },
    mutationFn: (on: boolean) => api.updateMe({ body: { [setting]: on } }),
    onSuccess: setSessionUser,
    onError: (error) => showToast(describeError(error), "danger"),
  });
  return (
    <SwitchRow
      title={t(`${setting}.title`)}
      subtitle={t(`${setting}.hint`)}
      value={change.isPending ? change.variables : stored}
      onChange={(on) => change.mutate(on)}
    />
  );
}
