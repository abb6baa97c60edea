import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";

import { colors, radii, sizes } from "@/constants/theme";

import { Column, Row } from "./stack";
import { Text } from "./text";

export type FieldProps = { label: string; hint?: string; error?: string };

/** Android and the web read out `role="alert"`; iOS has to be told. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

type Props = FieldProps & { noteId?: string; aside?: ReactNode; children: ReactNode };

/** The label above any control, and the hint or error below it. */
export function Field({ label, hint, error, noteId, aside, children }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="smallStrong" color="secondary">
          {label}
        </Text>
        {aside}
      </Row>
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  focused: {
    borderColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
});
