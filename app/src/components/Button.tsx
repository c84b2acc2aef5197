import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space, type Tone } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger';
  busy?: boolean;
}

/** A full-width pill. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  busy = false,
  disabled,
}: ButtonProps): ReactNode {
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, variant === 'primary' ? styles.primary : styles.secondary, busy && styles.busy]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors.text} />}
      <AppText
        variant="button"
        align="center"
        tone={variant === 'danger' ? 'negative' : 'text'}
        style={styles.shrink}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

/** A small pill, such as "Add payee". `spoken` replaces a label that is only a symbol. */
export function PillButton({ label, spoken, onPress, disabled }: Action & { spoken?: string }): ReactNode {
  return (
    <Tappable label={spoken ?? label} disabled={disabled} onPress={() => onPress()} style={styles.shrink}>
      <View style={styles.pill}>
        <AppText variant="label" tone="pill" align="center">
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Small pills side by side, or nothing without any. */
export function PillButtons({
  actions,
  style,
}: {
  actions: Action[];
  style: StyleProp<ViewStyle>;
}): ReactNode {
  if (actions.length === 0) return null;
  return (
    <View style={[styles.pills, style]}>
      {actions.map((action) => (
        <PillButton key={action.label} {...action} />
      ))}
    </View>
  );
}

/** A text link. With `inline` its touch target overlaps its neighbours and takes no more room than a line of text. */
export function TextLink({
  label,
  onPress,
  disabled,
  inline,
  tone = 'link',
  maxScale,
}: Action & { inline?: boolean; tone?: Tone; maxScale?: number }): ReactNode {
  return (
    <Tappable label={label} disabled={disabled} onPress={() => onPress()} style={inline && styles.inline}>
      <AppText variant="label" tone={tone} align={inline ? 'right' : 'center'} maxScale={maxScale}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.outline },
  busy: { opacity: 1 },
  shrink: { flexShrink: 1 },
  pill: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  inline: { marginVertical: -space.md, zIndex: 1 },
});
