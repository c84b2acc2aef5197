import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../text/wording';
import { colors, space } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';
import { Icon, IconDisc } from './Icon';
import { Tappable } from './Tappable';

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

/** A list row. Its children are stacked on the right. */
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
  const style = [styles.row, !first && styles.hairline];
  const content = (
    <>
      {icon && <IconDisc name={icon} />}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="meta" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children !== undefined && <View style={styles.end}>{children}</View>}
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
  words: { flex: 1 },
  end: { maxWidth: '55%', alignItems: 'flex-end', gap: space.xs / 2 },
});
