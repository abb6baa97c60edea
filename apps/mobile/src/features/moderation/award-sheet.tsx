import { zodResolver } from "@hookform/resolvers/zod";
import { awardInput, type FrameAward, limits, type UserWithAwards } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/avatar";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { Field } from "@/components/field";
import { FormTextField } from "@/components/form-text-field";
import { ListRow } from "@/components/list-row";
import { QueryState } from "@/components/list-states";
import { Sheet } from "@/components/sheet";
import { FramePicker } from "@/features/users/frame-picker";
import { api } from "@/lib/api";
import { useAction, useFormAction } from "@/lib/use-action";

import { refreshAfterModerating, useAllFrames } from "./moderation-queries";

export function heldAwards({ awards }: UserWithAwards): FrameAward[] {
  return awards.filter(({ revokedAt }) => revokedAt === null);
}

type Props = { member: UserWithAwards; onClose: () => void };

export function AwardSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation("moderation");
  const frames = useAllFrames();
  const held = heldAwards(member);
  const onOffer = frames.data?.filter(({ id }) => !held.some(({ frameId }) => frameId === id));

  const form = useForm({
    resolver: zodResolver(awardInput),
    defaultValues: { userId: member.id, frameId: "", reason: "" },
  });
  const { field: frameField, fieldState } = useController({
    control: form.control,
    name: "frameId",
  });
  const award = useFormAction(form, {
    mutationFn: (body) => api.awardFrame({ body }),
    onSuccess: async () => {
      await refreshAfterModerating();
      form.reset();
    },
  });
  const justAwarded = held.find(({ id }) => id === award.result?.id);

  return (
    <Sheet
      visible
      title={member.displayName}
      onClose={onClose}
      footer={
        <>
          {justAwarded && (
            <Banner
              tone="success"
              message={t("frames.awarded", { frame: justAwarded.frame.name })}
            />
          )}
          <ErrorBanner error={award.error} />
          <Button
            label={t("frames.award")}
            disabled={!frameField.value}
            busy={award.busy}
            onPress={award.submit}
          />
        </>
      }
    >
      {held.length > 0 && (
        <Field label={t("frames.held")}>
          <Card flush>
            {held.map((heldAward) => (
              <HeldAward key={heldAward.id} member={member} award={heldAward} />
            ))}
          </Card>
        </Field>
      )}
      <Field
        label={t("frames.new")}
        hint={onOffer?.length === 0 ? t("frames.allHeld") : undefined}
        error={fieldState.error?.message}
      >
        {onOffer ? (
          <FramePicker
            label={t("frames.new")}
            user={member}
            frames={onOffer}
            value={frameField.value}
            onChange={frameField.onChange}
          />
        ) : (
          <QueryState query={frames} />
        )}
      </Field>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("frames.reason")}
        limit={limits.reason.max}
      />
    </Sheet>
  );
}

function HeldAward({ member, award }: { member: UserWithAwards; award: FrameAward }): ReactNode {
  const { t } = useTranslation("moderation");
  const { id, frame, reason } = award;
  const revoke = useAction({
    mutationFn: () => api.revokeFrame({ id }),
    onSuccess: refreshAfterModerating,
  });
  return (
    <>
      <ListRow
        leading={<Avatar user={{ ...member, frame }} />}
        title={frame.name}
        subtitle={reason}
        trailing={
          <Button
            variant="danger"
            label={t("frames.revoke")}
            aria-label={t("frames.revokeFrame", { frame: frame.name })}
            busy={revoke.busy}
            onPress={revoke.run}
          />
        }
      />
      <ErrorBanner error={revoke.error} />
    </>
  );
}
