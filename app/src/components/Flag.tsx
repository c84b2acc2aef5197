import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../device/Drawing';
import { radius } from '../theme';
import { FLAG_DRAWINGS } from '../theme/flagDrawings';

/** The round flag of a country (`MX`) or a currency (`MXN`), or nothing if the app has none. */
export function Flag({ of, size = 16 }: { of: string; size?: number }): ReactNode {
  const svg = FLAG_DRAWINGS[of.slice(0, 2)];
  if (!svg) return null;
  return (
    <View aria-hidden style={[styles.round, { width: size, height: size }]}>
      <Drawing svg={svg} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill, overflow: 'hidden' } });
