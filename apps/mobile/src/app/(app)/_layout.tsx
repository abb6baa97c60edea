import type { ReactNode } from "react";

import { SignedInOnly } from "@/features/auth/signed-in-only";
import { VerifyPromptSheet } from "@/features/auth/verify-prompt-sheet";
import { ApplySheetHost } from "@/features/listings/apply-sheet";
import { ListingsSync } from "@/features/listings/listings-sync";
import { AppStack } from "@/features/shell/app-stack";
import { SocketSync } from "@/providers/socket-sync";

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInOnly>
      <AppStack />
      <ApplySheetHost />
      <VerifyPromptSheet />
      <ListingsSync />
      <SocketSync />
    </SignedInOnly>
  );
}
