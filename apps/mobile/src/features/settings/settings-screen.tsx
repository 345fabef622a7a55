import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { AccountRows } from '@/account/account-rows';
import { useAccount } from '@/account/use-account';
import { useRecords } from '@/store/use-records';
import { APP_NAME } from '@/ui/labels';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DeleteAllRow } from './delete-all-row';
import { RecordsGroup } from './records-group';
import { RemindersGroup } from './reminders-group';
import { YouGroup } from './you-group';

export function SettingsScreen(): ReactNode {
  const { account } = useAccount();
  const name = useRecords(({ profile }) => profile?.displayName);
  return (
    <Screen
      title="Settings"
      label={account ? `Signed in as ${name ?? account.email}` : 'Kept on this device'}
      narrow
    >
      <YouGroup />
      <RemindersGroup />
      <RecordsGroup />
      <RowGroup title="Account and data">
        <AccountRows />
        <Row icon={ShieldCheck} title="Privacy" chevron onPress={() => router.push('/privacy')} />
        <DeleteAllRow />
      </RowGroup>
      <Text variant="small" color="muted" centered>
        {APP_NAME}
      </Text>
    </Screen>
  );
}
