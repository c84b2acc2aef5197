import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../device/motion';
import { useCovered } from '../state/AppLock';
import { SheetTurns, SheetTurnsContext, useSheetTurn } from '../state/sheetTurns';
import { colors, COLUMN_WIDTH, radius, space } from '../theme';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { Tappable } from './Tappable';

interface SheetProps extends PropsWithChildren {
  open: boolean;
  /** The back button, Escape, or a tap outside. Give the footer a button that does the same. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays above the scrolling content, such as a search field. It makes the sheet full height. */
  header?: ReactNode;
  /** Full height, for a form whose content grows and shrinks under the fields. */
  tall?: boolean;
  /** The buttons, which never scroll away. */
  footer: ReactNode;
}

/** The one bottom sheet, for confirming and for picking. It hides while its screen is covered by another, or a later sheet is open. */
export function Sheet({
  open,
  onClose,
  title,
  subtitle,
  header,
  tall,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  // A native Modal would show above the app lock's cover.
  const covered = useCovered();
  const shown = useSheetTurn(open && focused && !covered);
  const [turnsInside] = useState(() => new SheetTurns());
  const reducedMotion = useReducedMotion();
  if (!shown) return null;
  const heading = (
    <View>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="meta" tone="muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetTurnsContext value={turnsInside}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + space.lg }]}
        >
          <Tappable label="" aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              (tall || header !== undefined) && styles.tall,
              { paddingBottom: Math.max(insets.bottom, space.gutter) },
            ]}
          >
            <View style={styles.handle} />
            {header !== undefined && heading}
            {header}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {header === undefined && heading}
              {children}
            </ScrollView>
            <Footer>{footer}</Footer>
          </View>
        </KeyboardAvoidingView>
      </SheetTurnsContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    gap: space.md,
    paddingTop: 10,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: space.md },
});
