import { zoneLabel } from "@tabletop/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { ScrollScreen } from "@/components/screen";
import { SectionHeading } from "@/components/section-heading";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { spacing } from "@/constants/theme";
import { useCurrentUser, useViewerZone } from "@/lib/current-user";
import { logOut } from "@/lib/log-out";

import { DeleteAccountSheet } from "./delete-account-sheet";
import { NotificationSwitch } from "./notification-switch";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const { email, emailVerified, timezoneOverride } = useCurrentUser();
  const zone = zoneLabel(useViewerZone());
  const [deleting, setDeleting] = useState(false);

  return (
    <ScrollScreen title={t("title")} backTo="/profile">
      <Group title={t("time.title")} note={t("time.note")}>
        <ListRow
          icon="globe"
          title={t("zone.title")}
          subtitle={timezoneOverride ? zone : t("zone.fromDevice", { zone })}
          onPress={() => router.push("/settings/timezone")}
        />
      </Group>
      <Group title={t("notifications.title")} note={t("notifications.note")}>
        <NotificationSwitch setting="notifyMessages" />
        <NotificationSwitch setting="notifyApplications" />
      </Group>
      <Group title={t("account.title")}>
        <ListRow
          icon="envelopeSimple"
          title={email}
          subtitle={t(emailVerified ? "account.private" : "account.unverified")}
        />
        <ListRow icon="signOut" title={t("account.logOut")} trailing={false} onPress={logOut} />
        <ListRow danger icon="trash" title={t("delete.open")} onPress={() => setDeleting(true)} />
      </Group>
      <DeleteAccountSheet visible={deleting} onClose={() => setDeleting(false)} />
    </ScrollScreen>
  );
}

type GroupProps = { title: string; note?: string; children: ReactNode };

function Group({ title, note, children }: GroupProps): ReactNode {
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      <Card flush style={{ paddingVertical: spacing.xs }}>
        {children}
      </Card>
      {note ? (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
