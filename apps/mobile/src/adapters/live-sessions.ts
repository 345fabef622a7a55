import { recentPartnersSchema } from '@coach/core/live/partners';
import { admissionSchema, type Admission } from '@coach/core/live/session';
import type { LiveSessions } from '@/services/live';
import { callServer } from './http';

export function httpLiveSessions(serverUrl: string): LiveSessions {
  // A session's id comes from a link, so it must stay one segment of the path.
  const url = (...segments: string[]): string =>
    `${serverUrl}/v1/${segments.map(encodeURIComponent).join('/')}`;

  async function admit(address: string, token: string, body?: object): Promise<Admission> {
    return admissionSchema.parse(await callServer(address, { method: 'POST', token, body }));
  }

  async function remove(address: string, token: string): Promise<void> {
    await callServer(address, { method: 'DELETE', token });
  }

  return {
    host: (token, request) => admit(url('live'), token, request),
    join: (token, request) => admit(url('live', 'join'), token, request),
    rejoin: (token, sessionId) => admit(url('live', sessionId, 'rejoin'), token),
    end: (token, sessionId) => remove(url('live', sessionId), token),
    removeGuest: (token, sessionId) => remove(url('live', sessionId, 'guest'), token),
    removePartner: (token, partnerId) => remove(url('partners', partnerId), token),
    declineInvite: (token, sessionId) => remove(url('invites', sessionId), token),
    async recentPartners(token) {
      return recentPartnersSchema.parse(await callServer(url('partners'), { token })).partners;
    },
    async invite(token, sessionId, partnerId) {
      await callServer(url('live', sessionId, 'invites'), { method: 'POST', token, body: { partnerId } });
    },
  };
}
