import type { Application } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "@/components/button";
import { ConfirmedAction } from "@/components/confirmed-action";
import { Row } from "@/components/stack";
import { api } from "@/lib/api";

import { adoptApplication } from "./use-my-applications";

export const actionStyles = StyleSheet.create({ shared: { flexGrow: 1 } });

type ChatProps = Pick<ButtonProps, "variant"> & { conversationId: string | null };

export function PartyChatButton({ conversationId, variant }: ChatProps): ReactNode {
  const { t } = useTranslation("listings");
  if (!conversationId) return null;
  return (
    <Button
      label={t("partyChat")}
      icon="chatsCircle"
      variant={variant}
      style={actionStyles.shared}
      onPress={() => router.push(`/chat/${conversationId}`)}
    />
  );
}

type Props = Pick<Application, "id" | "status" | "conversationId">;

/** What a player can do with a live application: withdraw it, or chat with the party and leave it. */
export function PlayerActions({ id, status, conversationId }: Props): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <Row wrap>
      {/* The key drops an open question once the answer would mean something else. */}
      <ConfirmedAction
        key={`${id} ${status}`}
        texts={t(status === "accepted" ? "leave" : "withdraw", { returnObjects: true })}
        perform={() => api.withdrawApplication({ id }).then(adoptApplication)}
        style={actionStyles.shared}
      />
      {status === "accepted" && <PartyChatButton conversationId={conversationId} />}
    </Row>
  );
}
