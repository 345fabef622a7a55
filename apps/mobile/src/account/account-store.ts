import { credentialsSchema } from '@coach/core/account/sign-in';
import { API_ERRORS } from '@coach/core/api-error';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AuthService, Vault } from '@/services/account';
import { ServerError } from '@/services/server-error';

const accountSchema = credentialsSchema.extend({ email: z.string() });
type Account = z.infer<typeof accountSchema>;

/** Makes a call with her token. If the server no longer knows it, she is signed out here too. */
export type WithToken = <T>(call: (token: string) => Promise<T>) => Promise<T>;

export interface AccountState {
  account: Account | null;
  signIn: (email: string, code: string) => Promise<void>;
  /** Works offline: the token is forgotten here whether or not the server hears of it. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  withToken: WithToken;
}

function storedAccount(vault: Vault): Account | null {
  try {
    return accountSchema.nullable().parse(JSON.parse(vault.read() ?? 'null'));
  } catch {
    // A secret that cannot be read costs her one sign-in.
    return null;
  }
}

export function createAccountStore(auth: AuthService, vault: Vault): StoreApi<AccountState> {
  return createStore<AccountState>((set, get) => {
    async function forget(): Promise<void> {
      set({ account: null });
      await vault.clear();
    }

    const withToken: WithToken = async (call) => {
      const { account } = get();
      if (!account) throw new ServerError('signed_out', API_ERRORS.signed_out.message);
      try {
        return await call(account.token);
      } catch (error) {
        const expired = error instanceof ServerError && error.code === 'signed_out';
        if (expired && get().account === account) await forget();
        throw error;
      }
    };

    return {
      account: storedAccount(vault),
      withToken,
      async signIn(email, code) {
        const account = { ...(await auth.verifyCode(email, code)), email };
        await vault.write(JSON.stringify(account));
        set({ account });
      },
      async signOut() {
        const { account } = get();
        if (account) auth.logout(account.token).catch(() => undefined);
        await forget();
      },
      async deleteAccount() {
        await withToken((token) => auth.deleteAccount(token));
        await forget();
      },
    };
  });
}
