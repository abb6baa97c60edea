import type { Frame } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/avatar";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Column, Row } from "@/components/stack";
import { showToast } from "@/components/toast";
import { adoptOwnChanges } from "@/features/users/own-account";
import { api } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { useAction } from "@/lib/use-action";

import { choosePicture } from "./choose-picture";

/** The picture inside the frame being tried on. A change is saved at once. */
export function PictureEditor({ frame }: { frame: Frame | null }): ReactNode {
  const { t } = useTranslation("profile");
  const me = useCurrentUser();
  const upload = useAction({
    mutationFn: async () => {
      const body = await choosePicture();
      if (!body) return;
      adoptOwnChanges(await api.setAvatar({ body }));
      showToast(t("picture.saved"));
    },
  });
  const removal = useAction({
    mutationFn: () => api.removeAvatar(),
    onMutate: upload.reset,
    onSuccess: adoptOwnChanges,
  });

  return (
    <Column>
      <Column align="center">
        <Avatar user={{ ...me, frame }} size="hero" />
        <Row justify="center" wrap>
          <Button
            variant="secondary"
            icon="image"
            label={t(me.avatarUrl ? "picture.change" : "picture.choose")}
            busy={upload.busy}
            onPress={upload.run}
          />
          {me.avatarUrl ? (
            <Button
              variant="danger"
              label={t("picture.remove")}
              aria-label={t("picture.removeFully")}
              busy={removal.busy}
              onPress={removal.run}
            />
          ) : null}
        </Row>
      </Column>
      <ErrorBanner error={upload.error ?? removal.error} />
    </Column>
  );
}
