import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { type Action, TextLink } from './Button';

/** Puts a text link on the right of a stack screen's header. */
export function useHeaderLink({ label, disabled, onPress }: Action): void {
  const navigation = useNavigation();
  const press = useEffectEvent(onPress);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.link}>
          <TextLink label={label} disabled={disabled} onPress={() => press()} />
        </View>
      ),
    });
  }, [navigation, label, disabled]);
}

// A phone's own header brings its margins.
const styles = StyleSheet.create({
  link: { marginRight: Platform.select({ web: space.gutter, default: 0 }) },
});
