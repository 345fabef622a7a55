import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the screen is in front and `onBack` is given. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const active = useIsFocused() && onBack !== undefined && Platform.OS === 'android';
  const handle = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
