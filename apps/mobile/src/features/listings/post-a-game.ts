import { router } from "expo-router";

import { requireVerified } from "@/lib/verify-prompt";

export function postAGame(): void {
  if (requireVerified()) router.push("/listings/new");
}
