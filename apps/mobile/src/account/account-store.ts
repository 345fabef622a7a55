import { credentialsSchema } from '@coach/core/account/sign-in';
import { API_ERRORS } from '@coach/core/api-error';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AuthService, Vault } from '@/services/account';
import { ServerError } from '@/services/server-error';

const storedSchema = z.object({
  account: credentialsSchema.extend({ email: z.string() }).nullable(),
  /** A live session in which she has a seat, until her workout begins there or she leaves. */
  lobbyId: z.string().optional(),
});
type Stored = z.infer<typeof storedSchema>;

const SIGNED_OUT: Stored = { account: null, lobbyId: undefined };

/** Makes a call with her token. If the server no longer knows it, she is signed out here too. */
type WithToken = <T>(call: (token: string) => Promise<T>) => Promise<T>;

export interface AccountState extends Stored {
  signIn: (email: string, code: string) => Promise<void>;
  /** Works offline: the token is forgotten here whether or not the server hears of it. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  withToken: WithToken;
  rememberLobby: (sessionId: string) => void;
  forgetLobby: (sessionId: string) => void;
}

function readVault(vault: Vault): Stored {
  try {
    return storedSchema.parse(JSON.parse(vault.read() ?? 'null'));
  } catch {
    // A secret that cannot be read costs her one sign-in.
    return SIGNED_OUT;
  }
}

export function createAccountStore(auth: AuthService, vault: Vault): StoreApi<AccountState> {
  return createStore<AccountState>((set, get) => {
    async function forget(): Promise<void> {
      set(SIGNED_OUT);
      await vault.clear();
    }

    function setLobby(lobbyId: string | undefined): void {
      const { account } = get();
      if (!account) return;
      set({ lobbyId });
      // It is only a short cut: the session's code leads back there too.
      vault.write(JSON.stringify({ account, lobbyId })).catch(() => undefined);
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
      ...readVault(vault),
      withToken,
      rememberLobby: setLobby,
      forgetLobby(sessionId) {
        if (get().lobbyId === sessionId) setLobby(undefined);
      },
      async signIn(email, code) {
        const account = { ...(await auth.verifyCode(email, code)), email };
        await vault.write(JSON.stringify({ account }));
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
