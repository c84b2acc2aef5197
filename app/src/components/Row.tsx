import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dotted } from '../text/wording';
import { colors, space, type Tint, type Tone } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';
import { type Action, PillButton } from './Button';
import { Flag } from './Flag';
import { Icon, IconDisc, InitialsDisc } from './Icon';
import { Tappable } from './Tappable';

/** In points at normal text size: what an icon, a name and an amount need side by side, and what a chevron adds. */
const ROOM_NEEDED = { plain: 300, withChevron: 350 };

export interface Remark {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export interface RowProps extends PropsWithChildren {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** Cuts a longer subtitle short. */
  subtitleLines?: number;
  /** Ends the subtitle in another colour. */
  highlight?: Omit<Remark, 'icon'>;
  /** A country's or a currency's code, whose flag starts the subtitle. */
  flag?: string;
  icon?: IconName;
  tint?: Tint;
  /** A name whose initials take the icon's place. */
  initialsOf?: string;
  amount?: string;
  amountTone?: Tone;
  /** A small line on the right, under the amount. */
  remark?: Remark;
  /** A small button on the right. It is a control of its own, beside the row's. */
  button?: Action & { spoken?: string };
  onPress?: () => void;
  /** What the children on the right say, for the label of a row that can be tapped. */
  spoken?: string;
  chevron?: boolean;
  /** Leaves out the hairline above. */
  first?: boolean;
  disabled?: boolean;
}

function Subtitle({
  subtitle,
  subtitleLines,
  highlight,
  flag,
}: Pick<RowProps, 'subtitle' | 'subtitleLines' | 'highlight' | 'flag'>): ReactNode {
  if (subtitle === undefined && !highlight) return null;
  return (
    <View style={styles.inline}>
      {flag !== undefined && <Flag of={flag} size={14} />}
      <AppText variant="meta" tone="muted" numberOfLines={subtitleLines} style={styles.shrink}>
        {subtitle && highlight ? `${subtitle} · ` : subtitle}
        {highlight && (
          <AppText variant="meta" tone={highlight.tone}>
            {highlight.text}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

function RemarkLine({ text, tone = 'muted', icon }: Remark): ReactNode {
  return (
    <View style={styles.inline}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="meta" tone={tone} tabular style={styles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

/** A list row. What stands on its right goes under the words when a narrow phone or large text leaves no room. */
export function Row(props: RowProps): ReactNode {
  const { title, subtitle, highlight, icon, initialsOf, amount, remark, button, onPress, chevron, children } =
    props;
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < ROOM_NEEDED[chevron ? 'withChevron' : 'plain'];
  const figures = (amount !== undefined || remark !== undefined || children !== undefined) && (
    <View style={cramped ? styles.under : styles.end}>
      {amount !== undefined && (
        <AppText variant="strong" tone={props.amountTone} tabular>
          {amount}
        </AppText>
      )}
      {remark && <RemarkLine {...remark} />}
      {children}
    </View>
  );
  const content = (
    <>
      {initialsOf ? <InitialsDisc name={initialsOf} /> : icon && <IconDisc name={icon} tone={props.tint} />}
      <View style={styles.words}>
        <AppText variant="strong" tone={props.titleTone}>
          {title}
        </AppText>
        <Subtitle {...props} />
        {cramped && figures}
      </View>
      {!cramped && figures}
      {chevron && <Icon name="chevron-right" />}
    </>
  );
  const style = [styles.row, button && !cramped && styles.fill];
  return (
    <View style={[!props.first && styles.hairline, button && !cramped && styles.beside]}>
      {onPress ? (
        <Tappable
          label={dotted(title, subtitle, highlight?.text, amount, remark?.text, props.spoken)}
          onPress={() => onPress()}
          disabled={props.disabled}
          style={style}
        >
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {button && (
        <View style={cramped ? styles.buttonUnder : styles.buttonBeside}>
          <PillButton {...button} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 9 },
  hairline: { borderTopWidth: 1, borderTopColor: colors.line },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  words: { flex: 1, minWidth: '36%' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  end: { flexShrink: 1, alignItems: 'flex-end', gap: space.xs / 2 },
  buttonBeside: { maxWidth: '40%' },
  buttonUnder: { alignItems: 'flex-end', paddingBottom: space.xs },
});
