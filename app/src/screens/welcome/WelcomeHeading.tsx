import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/Icon';
import { LanguageChips } from '../../components/LanguageChips';
import { space } from '../../theme';
import type { IconName } from '../../theme/icons';

/** In points at normal text size: with less, the emblem would push the field out of view. */
const HEIGHT_FOR_EMBLEM = 500;

export function WelcomeHeading({
  icon,
  title,
  detail,
}: {
  icon: IconName;
  title: string;
  detail: string;
}): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <>
      <LanguageChips alignEnd />
      <View style={styles.heading}>
        {height / fontScale >= HEIGHT_FOR_EMBLEM && (
          <>
            <IconDisc name={icon} size={56} />
            <AppText variant="label" tone="link" style={styles.name}>
              {t('common.appName')}
            </AppText>
          </>
        )}
        <AppText variant="hero" role="heading">
          {title}
        </AppText>
        <AppText tone="muted">{detail}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, marginVertical: space.md },
  name: { marginTop: space.sm },
});
