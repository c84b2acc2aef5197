import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { FADE_MS } from '../theme';
import { useReducedMotion } from './motion';

export function FadeIn({ style, ...view }: ViewProps): ReactNode {
  return <View style={[style, !useReducedMotion() && styles.fade]} {...view} />;
}

const styles = StyleSheet.create({
  fade: { animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: `${FADE_MS}ms` } as ViewStyle,
});
