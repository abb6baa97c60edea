import { zodResolver } from "@hookform/resolvers/zod";
import type { Listing } from "@tabletop/domain";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { LoadingState } from "@/components/list-states";
import { OfflineNote } from "@/components/offline-note";
import { Screen, ScrollScreen } from "@/components/screen";
import { showToast } from "@/components/toast";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { spacing } from "@/constants/theme";
import { api } from "@/lib/api";
import { newClientId } from "@/lib/client-id";
import { useOnline } from "@/lib/connectivity";
import { useDeviceZone } from "@/lib/device-zone";
import { goBack } from "@/lib/navigation";
import { useFormAction } from "@/lib/use-action";
import { useReducedMotion } from "@/lib/use-reduced-motion";
import { requireVerified } from "@/lib/verify-prompt";

import { ListingGate } from "../listing-gate";
import { adoptListing } from "../use-listing";
import { changesTo, draftOf, draftSchema, newDraft } from "./listing-draft";
import { ListingFields } from "./listing-fields";
import { type KeptDraft, useKeptDraft } from "./use-kept-draft";

export function NewListingScreen(): ReactNode {
  const { t } = useTranslation("listings");
  const kept = useKeptDraft();
  if (kept) return <Editor kept={kept} />;
  return (
    <Screen title={t("post")}>
      <LoadingState />
    </Screen>
  );
}

export function EditListingScreen(): ReactNode {
  const { t } = useTranslation("listings");
  return (
    <ListingGate title={t("editor.editTitle")} gmOnly>
      {(listing) => <Editor key={listing.id} listing={listing} />}
    </ListingGate>
  );
}

function Editor({ listing, kept }: { listing?: Listing; kept?: KeptDraft }): ReactNode {
  const { t } = useTranslation("listings");
  const online = useOnline();
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  // Both as they were on opening: the draft's clock reading means something only against them.
  const [zone] = useState(useDeviceZone());
  const [saved] = useState(listing);
  const [draft] = useState(() =>
    saved ? draftOf(saved, zone) : { ...newDraft(zone, Date.now()), ...kept?.draft },
  );
  const [clientId] = useState(newClientId);

  const form = useForm({ resolver: zodResolver(draftSchema(zone, saved)), defaultValues: draft });
  const guard = useDiscardGuard(form.formState.isDirty || !!kept?.draft, () => kept?.keep(null));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && kept?.keep({ ...values }),
      }),
    [form, kept],
  );
  const save = useFormAction(form, {
    mutationFn: (input) =>
      saved
        ? api.updateListing({ id: saved.id, body: changesTo(saved, input) })
        : api.createListing({ body: { ...input, clientId } }),
    onSuccess(result) {
      adoptListing(result);
      kept?.keep(null);
      guard.release();
      showToast(t(saved ? "editor.saved" : "editor.published"));
      if (saved) goBack(`/listings/${result.id}`);
      else router.replace(`/listings/${result.id}`);
    },
  });

  function reveal(field: View): void {
    Keyboard.dismiss();
    if (fields.current)
      field.measureLayout(fields.current, (_, y) => scroll.current?.scrollTo({ y, animated }));
  }

  return (
    <ScrollScreen
      title={t(saved ? "editor.editTitle" : "post")}
      scrollRef={scroll}
      footer={
        <>
          {online && <ErrorBanner error={save.error} />}
          <OfflineNote action="post" />
          <Button
            label={t(saved ? "editor.save" : "editor.publish")}
            // Also once saved, since the screen takes taps while it slides away.
            busy={save.busy || save.result !== undefined}
            disabled={!online}
            onPress={() => requireVerified() && save.submit()}
          />
        </>
      }
    >
      <View ref={fields} collapsable={false} style={styles.fields}>
        <ListingFields control={form.control} reveal={reveal} zone={zone} saved={saved} />
      </View>
      {guard.sheet}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
