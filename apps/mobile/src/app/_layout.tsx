import "@/lib/i18n";
import type { ReactNode } from "react";

import { AppStack } from "@/features/shell/app-stack";
import { AppProviders } from "@/providers/app-providers";

export { CrashScreen as ErrorBoundary } from "@/features/shell/crash-screen";

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <AppStack />
    </AppProviders>
  );
}
