import type { ReactNode } from "react";

import { SignedInOnly } from "@/features/auth/signed-in-only";
import { VerifyPromptSheet } from "@/features/auth/verify-prompt-sheet";
import { ChatProvider } from "@/features/chat/chat-provider";
import { ApplySheetHost } from "@/features/listings/apply-sheet";
import { ListingsSync } from "@/features/listings/listings-sync";
import { localPushGateway } from "@/features/notifications/local-push-gateway";
import { NotificationBanner } from "@/features/notifications/notification-banner";
import { AppStack } from "@/features/shell/app-stack";
import { SocketSync } from "@/providers/socket-sync";

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInOnly>
      <ChatProvider>
        <AppStack />
      </ChatProvider>
      <NotificationBanner gateway={localPushGateway} />
      <ApplySheetHost />
      <VerifyPromptSheet />
      <ListingsSync />
      <SocketSync />
    </SignedInOnly>
  );
}
