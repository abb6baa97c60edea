import type { Listing } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { useOnline } from "@/lib/connectivity";
import { requireVerified } from "@/lib/verify-prompt";

import { openApplySheet } from "./apply-sheet";

export function ApplyButton({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation("listings");
  const online = useOnline();
  return (
    <Button
      label={t("apply.button")}
      variant={listing.myApplication?.status === "declined" ? "secondary" : "solid"}
      icon={online ? undefined : "wifiSlash"}
      disabled={!online}
      onPress={() => requireVerified() && openApplySheet(listing)}
    />
  );
}
