import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useReducedMotion } from "@/lib/use-reduced-motion";

export function AppStack(): ReactNode {
  const animation = useReducedMotion() ? "none" : "default";
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
