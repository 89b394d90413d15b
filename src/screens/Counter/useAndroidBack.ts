import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled`, Android's back button calls `onBack` in place of leaving the app. */
export function useAndroidBack(enabled: boolean, onBack: () => void): void {
  const focused = useIsFocused();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || !focused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [enabled, focused]);
}
