import { useState, type ReactNode } from 'react';
import { useServices } from '@/services/services';
import { createAccountStore } from './account-store';
import { AccountContext } from './use-account';

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { auth, vault } = useServices();
  const [store] = useState(() => createAccountStore(auth, vault));
  return <AccountContext value={store}>{children}</AccountContext>;
}
