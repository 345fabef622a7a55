import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AccountProvider } from '@/account/account-provider';
import { useMediaSync } from '@/media/use-media-sync';
import { RecordsProvider } from '@/store/records-provider';
import { MotionRoot } from '@/ui/motion';
import { ToastHost } from '@/ui/toast';
import { ScreenError } from './error-screen';
import { useIsPrepared } from './preparation';
import { Themed } from './themed';

export function RootLayout(): ReactNode {
  return useIsPrepared() && <RootStack />;
}

function RootStack(): ReactNode {
  useMediaSync();
  useEffect(() => hideSplash(), []);

  return (
    <MotionRoot>
      <Themed>
        <RecordsProvider>
          <AccountProvider>
            <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenError} />
          </AccountProvider>
          <ToastHost />
        </RecordsProvider>
      </Themed>
    </MotionRoot>
  );
}
