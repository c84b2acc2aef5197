import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../theme';

const MAX_SHARE_OF_WINDOW = 0.6;

/** The buttons at the foot of a screen or a sheet. It scrolls only if notices in large text leave them no room. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ footer: { flexGrow: 0, flexShrink: 0 }, content: { gap: space.md } });
