import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { ErrorBanner } from "./error-banner";
import { Sheet } from "./sheet";
import { Text } from "./text";

type Props = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: unknown;
  children?: ReactNode;
};

export function ConfirmSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <Text color="secondary">{props.message}</Text>
      {props.children}
      <ErrorBanner error={props.error} />
      <Button
        label={props.confirmLabel}
        variant={props.danger ? "danger" : "solid"}
        busy={props.busy}
        disabled={props.disabled}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? t("cancel")}
        variant="secondary"
        onPress={props.onClose}
      />
    </Sheet>
  );
}
