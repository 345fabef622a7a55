import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AccountState } from './account-store';

export const AccountContext = createContext<StoreApi<AccountState> | null>(null);

export function useAccount(): AccountState {
  const store = use(AccountContext);
  if (!store) throw new Error('useAccount needs <AccountProvider> above it');
  return useStore(store);
}
