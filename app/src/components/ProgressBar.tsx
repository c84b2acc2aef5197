import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '../theme';

/** Draws a share from 0 to 1. Say the same in text beside it; screen readers skip the bar. */
export function ProgressBar({ share, tone = 'link' }: { share: number; tone?: Tone }): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(1, share) * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: radius.pill },
});
