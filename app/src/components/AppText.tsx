import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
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
        variants[variant],
        styles.contained,
        tones[tone],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

// In a browser, a style from a sheet is a class. Any other is worked out again for each text.
const variants = StyleSheet.create(typography);
const tones = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  // A phone breaks a word that is wider than its box; a browser must be told to.
  contained: Platform.select({ web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' }, default: {} }),
});
