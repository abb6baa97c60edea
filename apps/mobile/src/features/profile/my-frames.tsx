import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/error-banner";
import { FramePicker } from "@/features/users/frame-picker";
import { adoptOwnChanges } from "@/features/users/own-account";
import { api } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { useAction } from "@/lib/use-action";

import { Section } from "./profile-sections";
import { useMyFrames } from "./use-my-frames";

/** The frames held. A tap makes one active at once. */
export function MyFrames(): ReactNode {
  const { t } = useTranslation("profile");
  const me = useCurrentUser();
  const { data: frames } = useMyFrames();
  const activate = useAction({
    mutationFn: (activeFrameId: string | null) => api.updateMe({ body: { activeFrameId } }),
    onSuccess: adoptOwnChanges,
  });

  if (!frames) return null;
  return (
    <>
      <Section title={t("frames.title")} empty={t("frames.empty")}>
        {frames.length > 0 && (
          <FramePicker
            label={t("frames.active")}
            user={me}
            frames={[null, ...frames]}
            value={me.activeFrameId}
            onChange={activate.run}
          />
        )}
      </Section>
      <ErrorBanner error={activate.error} />
    </>
  );
}
