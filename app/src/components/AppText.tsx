import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_TEXT_SCALE, type TextVariant, type Tone, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Equal-width digits, for amounts and counters. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  tabular,
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        typography[variant],
        { color: colors[tone], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
