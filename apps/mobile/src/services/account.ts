import type { Credentials } from '@coach/core/account/sign-in';

/** Every call rejects with a ServerError. */
export interface AuthService {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Credentials>;
  logout(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

/** Holds the sign-in token apart from her records, so that it is in no backup. */
export interface Vault {
  read(): string | null;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
