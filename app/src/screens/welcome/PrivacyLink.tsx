import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { API_ADDRESS } from '../../api/address';
import { TextLink } from '../../components/Button';
import { useSubmit } from '../../hooks/useSubmit';
import { publicApi, useOnline } from '../../state/connectivity';

/** The operator's privacy policy, before anything personal is asked for. */
export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [url, setUrl] = useState<string>();
  const open = useSubmit((address: string) => Linking.openURL(address));
  useEffect(() => {
    if (!online || !API_ADDRESS) return;
    publicApi.call('GET /config', {}).then(
      ({ operator }) => setUrl(operator.privacyUrl),
      () => undefined,
    );
  }, [online]);
  return url ? <TextLink label={t('help.privacy')} onPress={() => open.run(url)} /> : null;
}
