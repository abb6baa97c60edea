import type { ReactNode } from "react";

import { useUnreadTotal } from "@/features/chat/use-conversations";
import { AppTabs } from "@/features/shell/app-tabs";

export default function TabsLayout(): ReactNode {
  return <AppTabs unreadCount={useUnreadTotal()} />;
}
