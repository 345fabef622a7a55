import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from './button';
import type { Action } from './note';
import { Surface } from './surface';
import { Text } from './text';
import { WIDTH } from './tokens';

interface Toast {
  message: string;
  action?: Action;
}

const SHOWN_MS = 8000;
const TAB_BAR_HEIGHT = 68;

const useToast = create<{ toast?: Toast; footerHeight?: number }>(() => ({}));
export const dismissToast = (): void => useToast.setState({ toast: undefined });

/** Confirms something that she just did, with a way to undo it. Never for errors: it goes by itself. */
export function showToast(message: string, action?: Action): void {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Holds until the function that it returns is called. */
export function keepToastsAbove(footerHeight: number): () => void {
  useToast.setState({ footerHeight });
  return () => useToast.setState({ footerHeight: undefined });
}

export function ToastHost(): ReactNode {
  const { toast, footerHeight } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action ? SHOWN_MS : SHOWN_MS / 2);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismissToast();
    toast?.action?.onPress();
  };

  return (
    <View role="status" style={[styles.host, { bottom: footerHeight ?? bottom + TAB_BAR_HEIGHT }]}>
      {toast && (
        <Surface tone="deep" padding={4} style={[styles.toast, !toast.action && styles.passive]}>
          <Text variant="label" grow style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <Button variant="quiet" label={toast.action.label} onPress={act} />}
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 20,
    right: 20,
    marginBottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: WIDTH.dialog },
  passive: { pointerEvents: 'none' },
  message: { padding: 12 },
});
