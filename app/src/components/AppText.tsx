import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { colors, maxScaleOf, type TextVariant, type Tone, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Equal-width digits, for amounts and counters. */
  tabular?: boolean;
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  tabular,
  maxScale = maxScaleOf(typography[variant].fontSize),
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        styles.contained,
        { color: colors[tone], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // A phone breaks a word that is wider than its box; a browser must be told to.
  contained: Platform.select({ web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' }, default: {} }),
});
