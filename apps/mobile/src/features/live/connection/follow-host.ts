import { positionAt } from '@coach/core/live/playback';
import { follow, FOLLOW_TICK_MS, NEW_FOLLOWER, type Orders } from '@coach/core/live/sync/follow';
import { AppState } from 'react-native';
import type { Playback } from '@/playback/use-playback';
import type { RoomClient } from './room-client';

/** Every seek buffers for a moment, which is not worth telling the host. */
const STALL_MS = 1500;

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

    // Until she has heard from the host, she sets her own pace.
    const playback = client.state.getState().room?.playback;
    const host = playback
      ? { playing: playback.playing, positionSec: positionAt(playback, client.clock.now()) }
      : { playing: true, positionSec: guest.positionSec };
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
