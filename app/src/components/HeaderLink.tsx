import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { type Action, TextLink } from './Button';

/** Any larger, a link runs into the title, which keeps its size. */
const MAX_LINK_SCALE = 1.2;

export function HeaderLink(link: Action): ReactNode {
  return <TextLink {...link} maxScale={MAX_LINK_SCALE} />;
}

/** Draws nothing where it stands, and a link on the right of its stack screen's header. */
export function LinkInHeader({ label, disabled, onPress }: Action): ReactNode {
  const navigation = useNavigation();
  const press = useEffectEvent(onPress);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.link}>
          <HeaderLink label={label} disabled={disabled} onPress={() => press()} />
        </View>
      ),
    });
  }, [navigation, label, disabled]);
  return null;
}

// A phone's own header brings its margins.
const styles = StyleSheet.create({
  link: { marginRight: Platform.select({ web: space.gutter, default: 0 }) },
});
