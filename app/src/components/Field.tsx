import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../device/announce';
import { colors, radius, space, typography } from '../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => (message ? announce(message) : undefined), [message]);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="meta" tone="negative">
      {message}
    </AppText>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <AppText variant="meta" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The filled box of every input. It is a plain object because the web's date input takes it as CSS. */
export const inputBox = {
  ...typography.input,
  minHeight: 48,
  paddingLeft: space.card,
  paddingRight: space.card,
  borderRadius: radius.input,
  borderWidth: 1,
  borderColor: colors.line,
  outlineWidth: 0,
  outlineStyle: 'solid',
  backgroundColor: colors.raised,
  color: colors.text,
} as const;

export function inputBorder(error: string | undefined, focused = false): { borderColor: string } {
  return { borderColor: error ? colors.negative : focused ? colors.link : colors.line };
}

const styles = StyleSheet.create({ field: { gap: 6 } });
