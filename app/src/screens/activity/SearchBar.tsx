import { MAX_LENGTH } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { inputBorder, inputBox } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { colors, maxScaleOf, radius, space, TOUCH_TARGET, typography } from '../../theme';

interface SearchBarProps {
  text: string;
  onText: (text: string) => void;
  filterCount: number;
  filtersOpen: boolean;
  onToggleFilters: () => void;
}

/** The search field, and the button that unfolds the filters. */
export function SearchBar({
  text,
  onText,
  filterCount,
  filtersOpen,
  onToggleFilters,
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={[styles.box, inputBorder(undefined, focused)]}>
        <Icon name="search" tone="muted" />
        <TextInput
          aria-label={t('common.search')}
          accessibilityHint={t('activity.searchHint')}
          placeholder={t('common.search')}
          placeholderTextColor={colors.muted}
          inputMode="search"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          maxLength={MAX_LENGTH.note}
          maxFontSizeMultiplier={maxScaleOf(inputBox.fontSize)}
          value={text}
          onChangeText={onText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        {text !== '' && (
          <Tappable label={t('activity.clearSearch')} onPress={() => onText('')} style={styles.centred}>
            <Icon name="x" tone="muted" />
          </Tappable>
        )}
      </View>
      <Tappable
        label={filterCount > 0 ? `${t('activity.filters')} (${filterCount})` : t('activity.filters')}
        aria-expanded={filtersOpen}
        onPress={onToggleFilters}
        style={[styles.toggle, styles.centred, filtersOpen && styles.open]}
      >
        <View>
          <Icon name="sliders" tone={filtersOpen ? 'text' : 'link'} />
          <CountBadge count={filterCount} />
        </View>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
  centred: { alignItems: 'center' },
  toggle: {
    width: 46,
    height: 46,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  open: { borderColor: colors.action, backgroundColor: colors.action },
});
