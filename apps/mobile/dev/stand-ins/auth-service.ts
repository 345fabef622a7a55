import type { AuthService } from '@/services/account';

/** Sends no mail, and takes any six digits for the same test user. */
export function localAuthService(): AuthService {
  const done = (): Promise<void> => Promise.resolve();
  return {
    requestCode: done,
    verifyCode: () => Promise.resolve({ token: 'test-token', accountId: 'test-user' }),
    logout: done,
    deleteAccount: done,
  };
}
