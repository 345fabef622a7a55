import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { InviteBanner } from '@/features/live/invite/invite-banner';
import { useLayout } from '@/ui/layout';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const rail = useLayout().size === 'laptop';
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar rail={rail} {...props} />}
      />
      <InviteBanner />
    </>
  );
}
