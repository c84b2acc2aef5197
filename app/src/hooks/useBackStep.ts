import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onBackButton } from '../device/backButton';
import { useCovered } from '../state/AppLock';

/** While `active`, Android's Back and the header's go one step back inside the screen instead of leaving it. */
export function useBackStep(active: boolean, goBack: () => void): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const covered = useCovered();
  const listening = active && focused && !covered;
  const stepBack = useEffectEvent(goBack);
  useEffect(() => (listening ? onBackButton(() => stepBack()) : undefined), [listening]);
  usePreventRemove(active, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? goBack() : navigation.dispatch(action),
  );
}
