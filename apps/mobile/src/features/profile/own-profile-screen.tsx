import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import { QueryState } from "@/components/list-states";
import { ScrollScreen } from "@/components/screen";
import { ResendButton } from "@/features/auth/resend-button";
import { useCurrentUser, useViewerZone } from "@/lib/current-user";

import { EditProfileButton } from "./edit-profile-button";
import { MyFrames } from "./my-frames";
import { ProfileHeader } from "./profile-header";
import { ProfileSections } from "./profile-sections";
import { useLiveProfile } from "./use-live-profile";

function opens(href: Href): () => void {
  return () => router.push(href);
}

export function OwnProfileScreen(): ReactNode {
  const { t } = useTranslation(["profile", "auth"]);
  const me = useCurrentUser();
  const timezone = useViewerZone();
  const profile = useLiveProfile(me.id);

  return (
    <ScrollScreen
      tab
      title={t("title")}
      actions={<IconButton icon="gear" label={t("menu.settings")} onPress={opens("/settings")} />}
    >
      <ProfileHeader person={{ ...me, timezone }} />
      <EditProfileButton />
      {!me.emailVerified && (
        <Banner
          tone="warning"
          title={t("auth:login.unverifiedTitle")}
          message={t("auth:prompt.message", { email: me.email })}
        >
          <ResendButton />
        </Banner>
      )}
      <Card flush>
        <ListRow icon="diceFive" title={t("menu.games")} onPress={opens("/my-games")} />
        <ListRow icon="tray" title={t("menu.applications")} onPress={opens("/my-applications")} />
        {me.role === "moderator" && (
          <ListRow icon="shieldCheck" title={t("menu.moderation")} onPress={opens("/moderation")} />
        )}
      </Card>
      <MyFrames />
      {profile.data ? (
        <ProfileSections profile={profile.data} own />
      ) : (
        <QueryState query={profile} />
      )}
    </ScrollScreen>
  );
}
