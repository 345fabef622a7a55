import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { createAccountStore } from './account-store';
import { AccountContext } from './use-account';

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { auth, vault } = useServices();
  const [store] = useState(() => createAccountStore(auth, vault));
  useProfileLink(useStore(store, ({ account }) => account?.accountId));
  return <AccountContext value={store}>{children}</AccountContext>;
}

/** Her profile names the account that is signed in here, whichever one a restored backup named. */
function useProfileLink(accountId: string | undefined): void {
  const change = useChangeRecords();
  // Not the whole profile, or a tab that has yet to learn of a sign-in would undo the other's for ever.
  const profileId = useRecords(({ profile }) => profile?.id);

  useEffect(() => {
    change(({ profile }) =>
      profile && profile.accountId !== accountId ? { profile: { ...profile, accountId } } : {},
    );
  }, [change, profileId, accountId]);
}
