import type { RoomMessage } from '@coach/core/live/messages';
import type { Admission } from '@coach/core/live/session';
import { aFilm } from '@coach/core/test/films';
import { aProfile } from '@coach/core/test/records';
import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import type { Listener } from '@/services/live';
import { openRecordStore } from '@/store/record-store';
import { installApp, launch, pass, press } from '../../../test/phone-app';
import { players } from '../../../test/phone-video';

const video = aFilm({ durationSec: 600 });
const partner = { displayName: 'Hana', status: 'active', count: 0 };

/** A session's id is its code. */
function admissionTo(id: string): Admission {
  const expiresAt = new Date().toISOString();
  const session = { id, code: id, hostId: 'hana', videoId: video.id, positionSec: 0, expiresAt };
  return { session: { ...session, state: 'waiting' }, ticket: '', role: 'guest', video };
}

/** Opens the app as a signed-in guest. The test speaks for the server and the host. */
async function launchGuest() {
  const rooms = new Map<string, Listener<RoomMessage>>();
  const held = { inboxes: 0, screenLocks: 0 };
  let seq = 0;

  function hold(what: keyof typeof held) {
    held[what]++;
    return () => void held[what]--;
  }

  function connect(listener: Listener<RoomMessage>, first: object, close: () => void) {
    const say = (message: object) => queueMicrotask(() => listener.onMessage(message));
    say(first);
    return {
      send: (ping) => ping.type === 'ping' && say({ ...ping, type: 'pong', serverTime: Date.now() }),
      close,
    };
  }

  const services = {
    ...installApp(),
    screenLock: { keepAwake: () => hold('screenLocks') },
    liveSessions: {
      join: async (_token, { code }) => admissionTo(code),
      rejoin: async (_token, id) => admissionTo(id),
      recentPartners: async () => [
        { id: 'hana', displayName: 'Hana', lastJoinedAt: new Date().toISOString() },
      ],
      removePartner: () => Promise.reject(new Error('No network')),
    },
    liveChannel: {
      openInbox: (_token, listener) => connect(listener, { type: 'invites', invites: [] }, hold('inboxes')),
      openRoom(id, _ticket, listener) {
        rooms.set(id, listener);
        const { session } = admissionTo(id);
        const snapshot = {
          type: 'state',
          session,
          partner,
          playback: null,
          count: 0,
          serverTime: Date.now(),
        };
        return connect(listener, snapshot, () => {});
      },
    },
  };
  const account = { token: 'token', accountId: 'gina', email: 'gina@example.com' };
  await services.vault.write(JSON.stringify({ account }));
  openRecordStore(services.storage).change(() => ({ profile: aProfile({ displayName: 'Gina' }) }));
  await launch(services);

  /** The host's heartbeat, once a second. */
  async function hostPlays(id: string, fromSec: number, toSec: number) {
    for (let positionSec = fromSec; positionSec < toSec; positionSec++) {
      const beat = { type: 'sync', playing: true, positionSec, sentAt: Date.now(), seq: ++seq };
      act(() => rooms.get(id).onMessage(beat));
      await pass(0);
      await pass(1000);
    }
  }

  return { rooms, held, hostPlays };
}

async function openLink(code: string) {
  act(() => router.navigate(`/join/${code}`));
  await pass(0);
  await pass(100);
}

const appListeners = new Set<(state: string) => void>();

function appBecomes(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => [...appListeners].forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
  // A film needs nothing downloaded.
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('No network'));
});

test('joining leaves no second copy of the app behind the session', async () => {
  const { held } = await launchGuest();
  await press('Train with a friend');
  await press('I have a code');
  fireEvent.changeText(screen.getByLabelText('Invite code'), 'K7M25V');
  await press('Join');
  await pass(100);
  expect(screen).toHavePathname('/live/session/K7M25V');

  await press('Back');
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
  expect(held).toEqual({ inboxes: 1, screenLocks: 0 });
});

test('nor does the way back from a link that leads nowhere', async () => {
  const { held } = await launchGuest();
  act(() => router.navigate('/nowhere'));
  await pass(100);
  await press('Go to Today');
  await pass(100);
  expect(screen).toHavePathname('/');
  expect([router.canGoBack(), held.inboxes]).toEqual([false, 1]);
});

test('back from a long call, she carries on from her place until she hears where the host is', async () => {
  const { hostPlays } = await launchGuest();
  await openLink('K7M25V');
  await hostPlays('K7M25V', 540, 545);

  appBecomes('background');
  await pass(60_000);
  appBecomes('active');
  await pass(1000);
  expect(screen.getByRole('button', { name: 'Take a break' })).toBeOnTheScreen();
  expect(players.at(-1).currentTime).toBeCloseTo(546, 0);

  await hostPlays('K7M25V', 560, 563);
  expect(players.at(-1).currentTime).toBeCloseTo(563, 0);
});

test('a workout that starts while she is in another app waits for her', async () => {
  const { hostPlays } = await launchGuest();
  await openLink('K7M25V');
  appBecomes('background');
  await hostPlays('K7M25V', 0, 5);
  expect(players.at(-1)).toMatchObject({ playing: false, currentTime: 0 });

  appBecomes('active');
  await hostPlays('K7M25V', 5, 8);
  expect(players.at(-1).currentTime).toBeCloseTo(8, 0);
});

test('a second invite covers her workout, which stops playing and is not lost', async () => {
  const { held, hostPlays } = await launchGuest();
  await openLink('K7M25V');
  await hostPlays('K7M25V', 0, 40);

  await openLink('B4X89Q');
  await hostPlays('K7M25V', 40, 42);
  expect(screen.getByText('One workout is still open')).toBeOnTheScreen();
  expect(players.at(-1).playing).toBe(false);
  expect(held.screenLocks).toBe(0);

  await press('Back');
  await hostPlays('K7M25V', 42, 45);
  expect(players.at(-1).currentTime).toBeCloseTo(45, 0);
});

test('a lobby that she has opened somewhere else is still hers to come back to', async () => {
  const { rooms } = await launchGuest();
  await openLink('K7M25V');
  act(() => rooms.get('K7M25V').onClose('replaced'));
  await press('Go to Today');
  expect(screen.getByText('Your live session is still open')).toBeOnTheScreen();
});

test('a failure to remove a partner is not shown again the next time she is asked', async () => {
  await launchGuest();
  await press('Train with a friend');
  await press('Remove Hana');
  fireEvent.press(screen.getAllByText('Remove').at(-1));
  await pass(0);
  expect(screen.getByText('Sign-in unavailable')).toBeOnTheScreen();
  await press('Cancel');
  await press('Remove Hana');
  expect(screen.queryByText('Sign-in unavailable')).toBeNull();
});
