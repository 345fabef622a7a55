import { positionAt } from '@coach/core/live/playback';
import { follow, FOLLOW_TICK_MS, NEW_FOLLOWER, type Orders } from '@coach/core/live/sync/follow';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { AppState } from 'react-native';
import type { Playback } from '@/playback/use-playback';
import type { RoomClient } from './room-client';

/** Every seek buffers for a moment, which is not worth telling the host. */
const STALL_MS = 1500;

/** Unknown once a playing host has fallen silent: she may have paused, while her last position ran on to the end. */
function hostNow({ state, clock }: RoomClient): { playing: boolean; positionSec: number } | undefined {
  const playback = state.getState().room?.playback;
  const now = clock.now();
  if (!playback || (playback.playing && now - playback.sentAt > LIVE_TIMING.silenceMs)) return undefined;
  return { playing: playback.playing, positionSec: positionAt(playback, now) };
}

/**
 * Keeps the guest's player with the host's, until the returned function is called. `onInterrupted` reports a pause by
 * the system, as for a phone call or in a browser that wants a tap before it plays sound.
 */
export function followHost(
  client: RoomClient,
  { controller, durationSec }: Pick<Playback, 'controller' | 'durationSec'>,
  onInterrupted: () => void,
): () => void {
  let follower = NEW_FOLLOWER;
  let flowingAt = performance.now();
  let wasToldToPlay = false;

  function obey(orders: Orders): void {
    const { playing } = controller.state.getState();
    wasToldToPlay = orders.playing;
    if (playing && !orders.playing) controller.pause();
    if (orders.seekSec !== undefined) controller.seek(orders.seekSec);
    controller.setRate(orders.rate);
    if (!playing && orders.playing) controller.play();
  }

  function tick(): void {
    if (AppState.currentState === 'background') {
      wasToldToPlay = false;
      return client.setStatus('paused');
    }
    const { playing, buffering, failed, ended } = controller.state.getState();
    if (ended) return;
    if (wasToldToPlay && !playing) return onInterrupted();

    const now = performance.now();
    const guest = { buffering: buffering || failed, positionSec: controller.position() };
    if (!guest.buffering) flowingAt = now;
    client.setStatus(now - flowingAt > STALL_MS ? 'paused' : 'active');

    // Without word from the host, she sets her own pace.
    const host = hostNow(client) ?? { playing: true, positionSec: guest.positionSec };
    const step = follow(follower, { now, host, guest, durationSec });
    follower = step.follower;
    obey(step.orders);
  }

  const ticker = setInterval(tick, FOLLOW_TICK_MS);
  // Timers stop in the background, and a command should not wait for the next tick.
  const appState = AppState.addEventListener('change', tick);
  const unsubscribe = client.state.subscribe((now, before) => {
    if (now.room?.playback !== before.room?.playback) tick();
  });

  return () => {
    clearInterval(ticker);
    appState.remove();
    unsubscribe();
  };
}
