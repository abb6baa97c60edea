import { zodResolver } from "@hookform/resolvers/zod";
import { limits, reportInput, type ReportTarget } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form-text-field";
import { Sheet, type SheetContent } from "@/components/sheet";
import { Text } from "@/components/text";
import { showToast } from "@/components/toast";
import { api } from "@/lib/api";
import { useFormAction } from "@/lib/use-action";

type Target = { type: ReportTarget; id: string };
type Props = { target: Target | null; onClose: () => void };

/** Keeps the typed reason while closed, until something else is reported. */
export function ReportSheet({ target, onClose }: Props): ReactNode {
  const [latest, setLatest] = useState(target);
  if (target && target.id !== latest?.id) setLatest(target);
  if (!latest) return null;
  return <ReportForm key={latest.id} target={latest} visible={!!target} onClose={onClose} />;
}

type FormProps = { target: Target; visible: boolean; onClose: () => void };

function ReportForm({ target, visible, onClose }: FormProps): ReactNode {
  return <Sheet visible={visible} onClose={onClose} {...useReportContent(target, onClose)} />;
}

/** The report form, for a sheet that is already open. */
export function useReportContent(target: Target, onClose: () => void): SheetContent {
  const { t } = useTranslation("moderation");
  const form = useForm({
    resolver: zodResolver(reportInput),
    defaultValues: { targetType: target.type, targetId: target.id, reason: "" },
  });
  const report = useFormAction(form, {
    mutationFn: (body) => api.createReport({ body }),
    onSuccess: () => {
      form.reset();
      onClose();
      showToast(t("report.sent"));
    },
  });

  return {
    title: t(`report.title.${target.type}`),
    footer: <Button label={t("report.submit")} busy={report.busy} onPress={report.submit} />,
    children: (
      <>
        <Text color="secondary">{t(`report.intro.${target.type}`)}</Text>
        <FormTextField
          control={form.control}
          name="reason"
          label={t("report.reason")}
          placeholder={t("report.placeholder")}
          limit={limits.reason.max}
          multiline
        />
        <ErrorBanner error={report.error} />
      </>
    ),
  };
}
