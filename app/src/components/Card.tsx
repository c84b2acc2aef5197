import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';
import { type Action, PillButton } from './Button';
import { IconDisc } from './Icon';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown to the right of the title: a `TextLink` or a `PillButton`. */
  action?: ReactNode;
  /** For `Row`s, which bring their own spacing. */
  list?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ title, action, list, style, children, testID }: CardProps): ReactNode {
  return (
    <View testID={testID} style={[styles.card, list && styles.list, style]}>
      {title !== undefined && (
        <View style={[styles.header, list && styles.listHeader]}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

/** What an empty list says, inside its card: that it is empty, and what to do next. */
export function EmptyNote({
  icon,
  title,
  hint,
  action,
}: {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}): ReactNode {
  return (
    <View style={styles.empty}>
      <IconDisc name={icon} size={44} />
      <AppText variant="strong" align="center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText tone="muted" align="center">
          {hint}
        </AppText>
      )}
      {action && <PillButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: space.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  listHeader: { minHeight: 44, alignContent: 'center' },
  title: { flexShrink: 1 },
  empty: { alignItems: 'center', gap: space.sm, paddingVertical: space.gutter },
});
