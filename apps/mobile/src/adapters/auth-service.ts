import { credentialsSchema } from '@coach/core/account/sign-in';
import type { AuthService } from '@/services/account';
import { callServer } from './http';

export function httpAuthService(serverUrl: string): AuthService {
  return {
    async requestCode(email) {
      await callServer(`${serverUrl}/v1/auth/code`, { method: 'POST', body: { email } });
    },
    async verifyCode(email, code) {
      const answer = await callServer(`${serverUrl}/v1/auth/verify`, {
        method: 'POST',
        body: { email, code },
      });
      return credentialsSchema.parse(answer);
    },
    async logout(token) {
      await callServer(`${serverUrl}/v1/auth/logout`, { method: 'POST', token });
    },
    async deleteAccount(token) {
      await callServer(`${serverUrl}/v1/account`, { method: 'DELETE', token });
    },
  };
}
