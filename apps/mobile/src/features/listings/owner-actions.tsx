import type { ListingDetail } from "@tabletop/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/button";
import { ConfirmedAction } from "@/components/confirmed-action";
import { Row } from "@/components/stack";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { describeError } from "@/lib/errors";
import { goBack } from "@/lib/navigation";
import { useAction } from "@/lib/use-action";

import { dropFeedCard } from "./feed-cache";
import { actionStyles } from "./player-actions";
import { adoptListing, refreshListing } from "./use-listing";

type Props = { listing: ListingDetail };

function setStatus(id: string, status: "open" | "closed"): Promise<void> {
  return api.updateListing({ id, body: { status } }).then(adoptListing);
}

export function ApplicationsButton({
  listing: { id, pendingCount: count },
  variant,
}: Props & Pick<ButtonProps, "variant">): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <Button
      label={count > 0 ? t("owner.pending", { count }) : t("owner.applications")}
      variant={variant}
      style={actionStyles.shared}
      onPress={() => router.push(`/listings/${id}/applications`)}
    />
  );
}

export function EditButton({ listing }: Props): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <Button
      label={t("owner.edit")}
      variant="secondary"
      onPress={() => router.push(`/listings/${listing.id}/edit`)}
    />
  );
}

export function ReopenButton({ listing }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const reopen = useAction({
    mutationFn: () => setStatus(listing.id, "open"),
    onSuccess: () => showToast(t("owner.reopened")),
    onError: (error) => showToast(describeError(error), "danger"),
  });
  return (
    <Button
      label={t("owner.reopen")}
      variant="secondary"
      busy={reopen.busy}
      style={actionStyles.shared}
      onPress={() => reopen.run()}
    />
  );
}

export function CloseAndDelete({ listing }: Props): ReactNode {
  const { t } = useTranslation("listings");
  const { id } = listing;

  async function deleteAndLeave(): Promise<void> {
    await api.deleteListing({ id });
    dropFeedCard(id);
    refreshListing(id);
    goBack("/my-games");
  }

  return (
    <Row wrap>
      {listing.status === "closed" ? (
        <ReopenButton listing={listing} />
      ) : (
        <ConfirmedAction
          texts={t("close", { returnObjects: true })}
          perform={() => setStatus(id, "closed")}
          style={actionStyles.shared}
        />
      )}
      <ConfirmedAction
        texts={t("delete", { returnObjects: true })}
        perform={deleteAndLeave}
        variant="danger"
        style={actionStyles.shared}
      />
    </Row>
  );
}
