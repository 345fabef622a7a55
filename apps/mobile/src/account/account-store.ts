import { API_ERRORS } from '@coach/core/api-error';
import { createStore, type StoreApi } from 'zustand';
import type { AuthService, Vault } from '@/services/account';
import { ServerError } from '@/services/server-error';
import { storedSchema, type Stored } from './stored-account';

const SIGNED_OUT: Stored = { account: null, lobbyId: undefined };

/** Makes a call with her token. If the server no longer knows it, she is signed out here too. */
type WithToken = <T>(call: (token: string) => Promise<T>) => Promise<T>;

export interface AccountState extends Stored {
  signIn: (email: string, code: string) => Promise<void>;
  /** Works offline: the token is forgotten here whether or not the server hears of it. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  withToken: WithToken;
  /** For a token that the server no longer knows. */
  forgetToken: (token: string) => void;
  rememberLobby: (sessionId: string) => void;
  forgetLobby: (sessionId: string) => void;
}

function readVault(vault: Vault): Stored {
  try {
    const secret = vault.read();
    return secret === null ? SIGNED_OUT : storedSchema.parse(JSON.parse(secret));
  } catch {
    // A secret that cannot be read costs her one sign-in.
    return SIGNED_OUT;
  }
}

export function createAccountStore(auth: AuthService, vault: Vault): StoreApi<AccountState> {
  return createStore<AccountState>((set, get) => {
    /** Another tab may have signed her out, or in afresh, since this one read the vault. */
    const isInVault = (token: string): boolean => readVault(vault).account?.token === token;

    function forgetToken(token: string): void {
      if (get().account?.token === token) set(SIGNED_OUT);
      // If it stays, it is refused and forgotten again at the next launch.
      if (isInVault(token)) vault.clear().catch(() => undefined);
    }

    function setLobby(lobbyId: string | undefined): void {
      const { account } = get();
      if (!account) return;
      set({ lobbyId });
      if (!isInVault(account.token)) return;
      // It is only a short cut: the session's code leads back there too.
      vault.write(JSON.stringify({ account, lobbyId })).catch(() => undefined);
    }

    const withToken: WithToken = async (call) => {
      const { account } = get();
      if (!account) throw new ServerError('signed_out', API_ERRORS.signed_out.message);
      try {
        return await call(account.token);
      } catch (error) {
        if (error instanceof ServerError && error.code === 'signed_out') forgetToken(account.token);
        throw error;
      }
    };

    return {
      ...readVault(vault),
      withToken,
      forgetToken,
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
        set(SIGNED_OUT);
        await vault.clear();
      },
      deleteAccount: () => withToken((token) => auth.deleteAccount(token).then(() => forgetToken(token))),
    };
  });
}
