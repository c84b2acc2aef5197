import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors, fonts } from '../theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.line,
  },
};

/** Shared by the stack and the tabs. */
export const headerLook = {
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  headerTintColor: colors.link,
  headerTitleStyle: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 17, color: colors.text },
} as const;
