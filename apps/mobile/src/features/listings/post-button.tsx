import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { useOnline } from "@/lib/connectivity";

import { postAGame } from "./post-a-game";

/** With large text on a narrow screen, the label would crowd out the screen's title. */
const LABELLED_FROM_WIDTH = 300;

/** For a screen's header. */
export function PostButton(): ReactNode {
  const { t } = useTranslation("listings");
  const online = useOnline();
  const { width, fontScale } = useWindowDimensions();
  const shared = { label: t("post"), icon: "plus", disabled: !online, onPress: postAGame } as const;
  return width / fontScale < LABELLED_FROM_WIDTH ? (
    <IconButton {...shared} color="accent" />
  ) : (
    <Button {...shared} variant="ghost" />
  );
}
