import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { APP_NAME } from './labels';

function isKeyboardStranded(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || activeElement?.closest('[inert], [aria-hidden="true"]') !== null;
}

/**
 * The root of every screen. It names the browser's tab and looks after the keyboard's focus, which starts at
 * the top of a new screen, returns to where she left an old one, and never reaches one behind another.
 */
export function Page({ title, ...view }: ViewProps & { title: string }): ReactNode {
  const isInFront = useIsFocused();
  const page = useRef<View & HTMLElement>(null);
  const lastUsed = useRef<Element>(null);

  useEffect(() => {
    if (isInFront) document.title = `${title} · ${APP_NAME}`;
  }, [isInFront, title]);

  useEffect(() => {
    if (!isInFront || !isKeyboardStranded()) return;
    const last = lastUsed.current;
    (last instanceof HTMLElement && last.isConnected ? last : page.current)?.focus({ preventScroll: true });
  }, [isInFront, title]);

  return (
    <View
      ref={page}
      role="main"
      tabIndex={-1}
      onFocus={() => (lastUsed.current = document.activeElement)}
      {...{ inert: !isInFront }}
      {...view}
    />
  );
}
