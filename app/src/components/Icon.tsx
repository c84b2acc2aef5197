import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '../theme';
import type { IconName } from '../theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Icons decorate; the text beside them, or their control's label, carries the meaning. */
export function Icon({ name, size = 18, tone = 'link' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}

export function IconDisc({ size = 36, ...icon }: IconProps): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon size={Math.round(size * 0.45)} {...icon} />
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
