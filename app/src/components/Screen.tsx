import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSubmit } from '../hooks/useSubmit';
import { useOnline } from '../state/connectivity';
import { finger } from '../state/finger';
import { refetch } from '../state/queryCache';
import { useSession } from '../state/SessionProvider';
import { colors, space } from '../theme';
import { TextLink } from './Button';
import { Footer } from './Footer';
import { LinkInHeader } from './HeaderLink';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Pull to fetch everything on screen again. The web has no pull, so it gets a Refresh link. */
  refreshable?: boolean;
  /** For a long list: return a FlatList or SectionList with these props spread on it. Children go in its header. */
  list?: (scrollProps: ScrollViewProps, header: ReactElement) => ReactNode;
}

export function Screen({ footer, refreshable, list, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { state } = useSession();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const refresh = useSubmit(async () => state.status === 'signedIn' && refetch(state.wallet.queries));
  const canPull = Platform.OS !== 'web';
  // A long list has no foot to put a link at.
  const RefreshLink = list ? LinkInHeader : TextLink;

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    onTouchMove: finger.moved,
    contentContainerStyle: [styles.content, !footer && { paddingBottom: bottomInset + space.gutter }],
    refreshControl:
      refreshable && canPull ? (
        <RefreshControl
          refreshing={refresh.busy}
          onRefresh={() => refresh.run()}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.raised}
        />
      ) : undefined,
  };
  const content = (
    <View style={[styles.stack, !list && styles.grow]}>
      {children}
      {refreshable && !canPull && (
        <RefreshLink label={t('common.refresh')} disabled={refresh.busy} onPress={refresh.run} />
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - (footer ? bottomInset : 0)}
      style={styles.screen}
    >
      {headerHeight === 0 && <View style={{ height: insets.top }} />}
      {!online && <OfflineBanner />}
      {list ? list(scrollProps, content) : <ScrollView {...scrollProps}>{content}</ScrollView>}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + space.gutter }]}>
          <Footer>{footer}</Footer>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  stack: { gap: space.md },
  grow: { flexGrow: 1 },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm },
});
