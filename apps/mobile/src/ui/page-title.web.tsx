import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { APP_NAME } from './labels';

export function PageTitle({ title }: { title: string }): ReactNode {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = `${title} · ${APP_NAME}`;
  }, [focused, title]);
  return null;
}
