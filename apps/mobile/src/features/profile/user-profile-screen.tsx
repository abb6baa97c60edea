import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryState } from "@/components/list-states";
import { ScrollScreen } from "@/components/screen";
import { useCurrentUser } from "@/lib/current-user";
import { hasCode } from "@/lib/errors";
import { goBack } from "@/lib/navigation";

import { ContactActions } from "./contact-actions";
import { EditProfileButton } from "./edit-profile-button";
import { ProfileHeader } from "./profile-header";
import { ProfileSections } from "./profile-sections";
import { useLiveProfile } from "./use-live-profile";

export function UserProfileScreen(): ReactNode {
  const { t } = useTranslation("profile");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScrollScreen title={t("title")}>
      <UserProfile key={id} id={id} />
    </ScrollScreen>
  );
}

function UserProfile({ id }: { id: string }): ReactNode {
  const { t } = useTranslation("profile");
  const own = useCurrentUser().id === id;
  const query = useLiveProfile(id);
  const { data: profile, error } = query;

  if (hasCode(error, "not_found")) {
    return (
      <EmptyState
        icon="userCircle"
        title={t("gone.title")}
        hint={t("gone.hint")}
        action={{ label: t("gone.back"), onPress: goBack }}
      />
    );
  }
  if (!profile) return <QueryState query={query} />;
  return (
    <>
      <ProfileHeader person={profile} />
      {own ? <EditProfileButton /> : <ContactActions profile={profile} />}
      {profile.role !== "bot" && <ProfileSections profile={profile} own={own} />}
    </>
  );
}
