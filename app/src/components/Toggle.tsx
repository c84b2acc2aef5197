import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { colors, opacity } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';
import { IconDisc } from './Icon';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  hint: string;
  icon?: IconName;
  /** Among `Row`s: spaced like them, and under a hairline unless it is the first. */
  listed?: 'first' | 'next';
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Props that only react-native-web has. `inert` keeps its checkbox from being a second control. */
const WEB_SWITCH = Platform.select({
  web: { inert: true, activeThumbColor: colors.text, style: { height: 24 } },
});

/** A setting that is on or off. The whole row is the control, and the platform's switch shows its state. */
export function Toggle({ label, hint, icon, listed, value, onChange, disabled }: ToggleProps): ReactNode {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[
        styles.row,
        listed && styles.listed,
        listed === 'next' && styles.hairline,
        disabled && styles.readable,
      ]}
    >
      {icon && <IconDisc name={icon} />}
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="meta" tone="muted">
          {hint}
        </AppText>
      </View>
      <View aria-hidden style={[styles.switch, disabled && styles.disabled]}>
        <Switch
          value={value}
          thumbColor={colors.text}
          trackColor={{ false: colors.outline, true: colors.action }}
          {...WEB_SWITCH}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  listed: { paddingVertical: 9 },
  hairline: { borderTopWidth: 1, borderTopColor: colors.line },
  // The hint says why a setting is disabled, so only the switch fades.
  readable: { opacity: 1 },
  disabled: { opacity: opacity.disabled },
  words: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
