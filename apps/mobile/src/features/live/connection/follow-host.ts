import { follow, FOLLOW_TICK_MS, NEW_FOLLOWER } from '@coach/core/live/sync/follow';
import { hostPosition } from '@coach/core/live/sync/room';
import { AppState } from 'react-native';
import type { PlaybackController } from '@/playback/controller';
import type { RoomClient } from './room-client';

/** Every seek buffers for a moment, which is not worth telling the host. */
const STALL_MS = 1500;

/** Keeps the guest's player with the host's, until the returned function is called. */
export function followHost(
  client: RoomClient,
  controller: PlaybackController,
  durationSec: number,
): () => void {
  let follower = NEW_FOLLOWER;
  let flowingAt = performance.now();

  function tick(): void {
    if (AppState.currentState === 'background') return client.setStatus('paused');

    const now = performance.now();
    const { playing, buffering, failed } = controller.state.getState();
    const stalled = buffering || failed;
    if (!stalled) flowingAt = now;
    client.setStatus(now - flowingAt > STALL_MS ? 'paused' : 'active');

    const playback = client.state.getState().room?.playback;
    if (!playback) return;
    const host = { playing: playback.playing, positionSec: hostPosition(playback, client.clock.now()) };
    const guest = { buffering: stalled, positionSec: controller.position() };
    const step = follow(follower, { now, host, guest, durationSec });
    follower = step.follower;

    const { orders } = step;
    if (playing && !orders.playing) controller.pause();
    if (orders.seekSec !== undefined) controller.seek(orders.seekSec);
    controller.setRate(orders.rate);
    if (!playing && orders.playing) controller.play();
  }

  const ticker = setInterval(tick, FOLLOW_TICK_MS);
  // Timers stop in the background, and a pause should not wait for the next tick.
  const appState = AppState.addEventListener('change', tick);
  const unsubscribe = client.state.subscribe((now, before) => {
    if (now.room?.playback?.playing !== before.room?.playback?.playing) tick();
  });

  return () => {
    clearInterval(ticker);
    appState.remove();
    unsubscribe();
  };
}
