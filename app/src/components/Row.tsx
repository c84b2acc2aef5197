import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dotted } from '../text/wording';
import { colors, space } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';
import { Icon, IconDisc } from './Icon';
import { Tappable } from './Tappable';

/** In points at normal text size: what an icon, a name and an amount need side by side, and what a chevron adds. */
const ROOM_NEEDED = { plain: 300, withChevron: 350 };

interface RowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onPress?: () => void;
  /** What the children on the right say, for the label of a row that can be tapped. */
  spoken?: string;
  chevron?: boolean;
  /** Leaves out the hairline above. */
  first?: boolean;
  disabled?: boolean;
}

/** A list row. Its children are stacked on the right, or go under the words when a narrow phone or large text leaves no room. */
export function Row({
  title,
  subtitle,
  icon,
  onPress,
  spoken,
  chevron,
  first,
  disabled,
  children,
}: RowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < ROOM_NEEDED[chevron ? 'withChevron' : 'plain'];
  const style = [styles.row, !first && styles.hairline];
  const content = (
    <>
      {icon && <IconDisc name={icon} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="meta" tone="muted">
            {subtitle}
          </AppText>
        )}
        {children !== undefined && cramped && <View style={styles.under}>{children}</View>}
      </View>
      {children !== undefined && !cramped && <View style={styles.end}>{children}</View>}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      label={dotted(title, subtitle, spoken)}
      onPress={() => onPress()}
      disabled={disabled}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 9 },
  hairline: { borderTopWidth: 1, borderTopColor: colors.line },
  words: { flex: 1, minWidth: '36%' },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  end: { flexShrink: 1, alignItems: 'flex-end', gap: space.xs / 2 },
});
