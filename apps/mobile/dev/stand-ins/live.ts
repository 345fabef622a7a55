import { API_ERRORS, type ApiErrorCode } from '@coach/core/api-error';
import type { Admission } from '@coach/core/live/session';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { getCatalogue } from '@/media/catalogue';
import { ServerError } from '@/services/server-error';
import type { Services } from '@/services/services';
import { newId } from '@/store/new-id';
import { localLiveChannel } from './live-channel';
import { withTestPartner } from './test-partner';

function refuse(code: ApiErrorCode): never {
  throw new ServerError(code, API_ERRORS[code].message);
}

/** Live sessions in memory: she can host, and a test partner joins. */
export function localLive(): Pick<Services, 'liveSessions' | 'liveChannel'> {
  const admissions = new Map<string, Admission>();
  const admissionTo = (id: string): Admission => admissions.get(id) ?? refuse('session_over');
  const channel = localLiveChannel((id) => admissionTo(id).session);
  const done = (): Promise<void> => Promise.resolve();

  function host(videoId: string, displayName: string): Admission {
    const id = newId();
    const expiresAt = new Date(Date.now() + LIVE_TIMING.inviteMs).toISOString();
    admissions.set(id, {
      session: {
        id,
        code: 'TRYME2',
        hostId: 'test-user',
        videoId,
        state: 'waiting',
        positionSec: 0,
        expiresAt,
      },
      video: getCatalogue().videoById.get(videoId) ?? refuse('unknown_video'),
      ticket: displayName,
      role: 'host',
    });
    return admissionTo(id);
  }

  return {
    liveChannel: withTestPartner(channel),
    liveSessions: {
      host: (_token, { videoId, displayName }) => done().then(() => host(videoId, displayName)),
      rejoin: (_token, id) => done().then(() => admissionTo(id)),
      join: () => done().then(() => refuse('invite_not_valid')),
      end: (_token, id) => done().then(() => void admissions.delete(id)),
      recentPartners: () => Promise.resolve([]),
      removeGuest: (_token, id) => done().then(() => channel.removeGuest(id)),
      removePartner: done,
      invite: done,
      declineInvite: done,
    },
  };
}
