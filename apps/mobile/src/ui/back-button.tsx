import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';

/** A screen opened from a link has nothing behind it, so Back leads to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactNode {
  return <IconButton icon={ArrowLeft} label="Back" onPress={onPress} />;
}
