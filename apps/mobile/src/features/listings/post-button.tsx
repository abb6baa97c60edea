import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { useOnline } from "@/lib/connectivity";

import { postAGame } from "./post-a-game";

/** For a screen's header. */
export function PostButton(): ReactNode {
  const { t } = useTranslation("listings");
  const online = useOnline();
  return (
    <Button label={t("post")} icon="plus" variant="ghost" disabled={!online} onPress={postAGame} />
  );
}
