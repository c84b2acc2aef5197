import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { onBackButton } from '../device/backButton';
import { useSubmit } from '../hooks/useSubmit';
import { useAppLock, useCovered } from '../state/AppLock';
import { useSession } from '../state/SessionProvider';
import { colors } from '../theme';
import { Button } from './Button';
import { EmptyNote } from './Card';
import { Screen } from './Screen';

function Locked(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unlock = useSubmit(useAppLock().unlock);
  const ask = useEffectEvent(unlock.run);
  useEffect(() => {
    Keyboard.dismiss();
    ask();
    // Back would otherwise close the screens under the cover.
    return onBackButton(() => BackHandler.exitApp());
  }, []);

  return (
    <Screen
      footer={
        <>
          <Button label={t('profile.lock.unlock')} busy={unlock.busy} onPress={unlock.run} />
          <Button variant="secondary" label={t('common.signOut')} onPress={() => void signOut()} />
        </>
      }
    >
      <View style={styles.centre}>
        <EmptyNote icon="lock" title={t('profile.lock.title')} hint={t('profile.lock.detail')} />
      </View>
    </Screen>
  );
}

/** Covers the wallet while it is locked. The screens stay mounted, so a half-filled form is not lost. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { phase } = useAppLock();
  const covered = useCovered();
  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={styles.wallet}>
        {children}
      </View>
      {covered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>{phase === 'locked' && <Locked />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wallet: { flex: 1 },
  cover: { backgroundColor: colors.page },
  centre: { flex: 1, justifyContent: 'center' },
});
