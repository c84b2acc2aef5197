import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tint, washOf } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tint;
}

/** Icons decorate; the text beside them, or their control's label, carries the meaning. */
export function Icon({ name, size = 18, tone = 'link' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}

/** An icon in a disc. With a `tone` it stands on a wash of that colour. */
export function IconDisc({ size = 36, name, tone }: IconProps): ReactNode {
  const wash = tone && { backgroundColor: washOf(tone), borderColor: 'transparent' };
  return (
    <View style={[styles.disc, { width: size, height: size }, wash]}>
      <Icon size={Math.round(size * 0.45)} name={name} tone={tone} />
    </View>
  );
}

/** A person or a shop: "José P." gives JP. */
export function InitialsDisc({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const words = name.includes('@') ? [name] : name.trim().split(/\s+/);
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText variant={size > 40 ? 'heading' : 'label'} tone="pill" maxScale={1}>
        {initials.join('').toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
});
