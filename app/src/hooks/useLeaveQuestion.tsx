import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { QuestionSheet } from '../components/QuestionSheet';

interface LeaveQuestion {
  sheet: ReactNode;
  /** Navigates away without the question, unless the user has left already. */
  leave: (go: () => void) => void;
}

/** Asks before Back throws away what was typed. */
export function useLeaveQuestion(edited: boolean): LeaveQuestion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();

  usePreventRemove(edited, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (finished.current) navigation.dispatch(action);
    else setHeld(action);
  });

  return {
    sheet: held && (
      <QuestionSheet
        open
        title={t('common.leave.title')}
        detail={t('common.leave.detail')}
        confirm={{ label: t('common.leave.confirm'), onPress: () => navigation.dispatch(held) }}
        closeLabel={t('common.leave.keep')}
        onClose={() => setHeld(undefined)}
      />
    ),
    leave(go) {
      finished.current = true;
      if (navigation.isFocused()) go();
    },
  };
}
