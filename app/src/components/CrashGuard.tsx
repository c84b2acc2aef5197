import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { EmptyNote } from './Card';

/** Keeps a fault in one screen from leaving a blank app. Trying again starts from what is saved on the phone. */
export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.centre}>
        <Translation>
          {(t) => (
            <EmptyNote
              icon="alert-triangle"
              title={t('errors.crashed')}
              action={{ label: t('common.tryAgain'), onPress: () => this.setState({ crashed: false }) }}
            />
          )}
        </Translation>
      </View>
    );
  }
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center', padding: space.lg } });
