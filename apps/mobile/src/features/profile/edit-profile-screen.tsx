import { zodResolver } from "@hookform/resolvers/zod";
import { limits, profileChanges } from "@tabletop/domain";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Field } from "@/components/field";
import { FormTextField } from "@/components/form-text-field";
import { ScrollScreen } from "@/components/screen";
import { showToast } from "@/components/toast";
import { useDiscardGuard } from "@/components/use-discard-guard";
import { FramePicker } from "@/features/users/frame-picker";
import { adoptOwnChanges } from "@/features/users/own-account";
import { api } from "@/lib/api";
import { useCurrentUser } from "@/lib/current-user";
import { goBack } from "@/lib/navigation";
import { useFormAction } from "@/lib/use-action";

import { PictureEditor } from "./picture-editor";
import { useMyFrames } from "./use-my-frames";

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation("profile");
  const me = useCurrentUser();
  const { data: frames = me.frame ? [me.frame] : [] } = useMyFrames();
  const form = useForm({
    resolver: zodResolver(profileChanges),
    // Untouched fields follow the account, so that saving never undoes a change made elsewhere.
    values: { displayName: me.displayName, bio: me.bio, activeFrameId: me.activeFrameId },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { field: frameField, fieldState } = useController({ control, name: "activeFrameId" });
  const guard = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const save = useFormAction(form, {
    mutationFn: (body) => api.updateMe({ body }),
    onSuccess: (user) => {
      adoptOwnChanges(user);
      showToast(t("edit.saved"));
      guard.release();
      goBack("/profile");
    },
  });

  return (
    <ScrollScreen
      title={t("edit.title")}
      backTo="/profile"
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button label={t("edit.save")} busy={save.busy} onPress={save.submit} />
        </>
      }
    >
      <PictureEditor frame={frames.find(({ id }) => id === frameField.value) ?? null} />
      <FormTextField
        control={control}
        name="displayName"
        label={t("edit.name")}
        limit={limits.displayName.max}
        autoComplete="nickname"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t("edit.bio")}
        placeholder={t("edit.bioPlaceholder")}
        limit={limits.bio.max}
        multiline
      />
      {(frames.length > 0 || fieldState.isDirty) && (
        <Field label={t("frames.active")} error={fieldState.error?.message}>
          <FramePicker
            label={t("frames.active")}
            user={me}
            frames={[null, ...frames]}
            value={frameField.value ?? null}
            onChange={frameField.onChange}
          />
        </Field>
      )}
      {guard.sheet}
    </ScrollScreen>
  );
}
