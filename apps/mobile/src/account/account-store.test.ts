import type { Vault } from '@/services/account';
import { ServerError } from '@/services/server-error';
import { createAccountStore } from './account-store';

const done = async () => {};
const auth = {
  requestCode: done,
  verifyCode: async (_email: string, code: string) => ({ token: `token-${code}`, accountId: 'gina' }),
  logout: done,
  deleteAccount: done,
};

function memoryVault(): Vault {
  let kept: string | null = null;
  return {
    read: () => kept,
    write: async (secret) => void (kept = secret),
    clear: async () => void (kept = null),
  };
}

async function twoTabs() {
  const vault = memoryVault();
  const openTab = () => createAccountStore(auth, vault).getState;
  const tab = openTab();
  await tab().signIn('gina@example.com', '111111');
  tab().rememberLobby('lobby');
  return { vault, openTab, tab, staleTab: openTab() };
}

it('does not write her address back after another tab has signed her out', async () => {
  const { vault, tab, staleTab } = await twoTabs();
  await tab().signOut();
  staleTab().forgetLobby('lobby');
  expect(vault.read()).toBeNull();
});

it('keeps another tab’s new sign-in when the old token is refused', async () => {
  const { openTab, tab, staleTab } = await twoTabs();
  await tab().signIn('gina@example.com', '222222');
  const refusal = new ServerError('signed_out', '');
  await expect(staleTab().withToken(() => Promise.reject(refusal))).rejects.toBe(refusal);
  expect(staleTab().account).toBeNull();
  expect(openTab()().account?.token).toBe('token-222222');
});

it('reports her account deleted even if the keychain will not let the dead token go', async () => {
  const { vault, tab } = await twoTabs();
  vault.clear = () => Promise.reject(new Error('The keychain is locked'));
  await tab().deleteAccount();
  expect(tab().account).toBeNull();
});
