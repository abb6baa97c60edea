import type { ReactNode } from "react";

import { SignedInOnly } from "@/features/auth/signed-in-only";
import { VerifyPromptSheet } from "@/features/auth/verify-prompt-sheet";
import { AppStack } from "@/features/shell/app-stack";
import { SocketSync } from "@/providers/socket-sync";

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInOnly>
      <AppStack />
      <VerifyPromptSheet />
      <SocketSync />
    </SignedInOnly>
  );
}
