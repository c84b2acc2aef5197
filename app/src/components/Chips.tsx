import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { Tappable } from './Tappable';

const MAX_CHIP_WIDTH = 220;

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A currency's or a country's code. */
  flag?: string;
}

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  alignEnd?: boolean;
  /** Takes more lines instead of scrolling, so that no choice is hidden. */
  wrap?: boolean;
}

/** One choice out of a few. The row scrolls sideways and keeps the chosen one in view. */
export function Chips<Value extends string>({
  label,
  choices,
  value,
  onChange,
  disabled,
  alignEnd,
  wrap,
}: ChipsProps<Value>): ReactNode {
  const maxWidth = MAX_CHIP_WIDTH * useWindowDimensions().fontScale;
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value | undefined, number>());
  function reveal(x: number | undefined): void {
    if (x !== undefined) scroller.current?.scrollTo({ x: Math.max(0, x - 2 * space.lg) });
  }
  useEffect(() => reveal(offsets.current.get(value)), [value]);

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, alignEnd && styles.end, wrap && styles.wrap]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.current.set(choice.value, layout.x);
              if (chosen) reveal(layout.x);
            }}
          >
            <View style={[styles.chip, { maxWidth }, chosen && styles.chosen]}>
              {choice.flag !== undefined && <Flag of={choice.flag} />}
              <AppText
                variant={chosen ? 'label' : 'body'}
                numberOfLines={1}
                align="center"
                style={styles.text}
              >
                {choice.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
  if (wrap) return group;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1, width: '100%' },
  content: { flexGrow: 1 },
  group: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  wrap: { flexGrow: 0, flexWrap: 'wrap', rowGap: 0 },
  end: { justifyContent: 'flex-end' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  text: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
