import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's back button calls it, and iOS's swipe, which would get round it, is off. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isTaken = onBack !== undefined;
  useEffect(() => {
    if (!isTaken || Platform.OS !== 'ios') return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isTaken]);

  const active = useIsFocused() && isTaken && Platform.OS === 'android';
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
