import { textLength } from "@tabletop/domain";
import { type ReactNode, type Ref, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { colors, sizes, spacing, typography } from "@/constants/theme";

import { controlStyles, Field, type FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { Row } from "./stack";
import { Text } from "./text";

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "style" | "maxLength" | "secureTextEntry"> & {
    value: string;
    /** Shows a counter. Longer text stays in the field, so that a paste is never cut. */
    limit?: number;
    password?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  limit,
  password = false,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      noteId={noteId}
      aside={limit !== undefined && <Counter length={textLength(input.value)} limit={limit} />}
    >
      <Row
        gap="xxs"
        style={[
          controlStyles.box,
          focused && controlStyles.focused,
          !!error && controlStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          secureTextEntry={password && !revealed}
          {...(password && { autoCapitalize: "none", autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {password && (
          <IconButton
            icon={revealed ? "eyeSlash" : "eye"}
            label={t(revealed ? "field.conceal" : "field.reveal")}
            color="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </Row>
    </Field>
  );
}

function Counter({ length, limit }: { length: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color={length > limit ? "danger" : "secondary"}>
      {t("field.counter", { length, limit })}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: spacing.md,
    color: colors.text,
    // The box's border shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: "top" },
});
