import { EventEmitter } from 'node:events';
import { PlaybackController, type PlaybackStart } from './controller';

/** A player with the habits of the one on iOS: a new rate starts it, and a seek takes a while to land. */
class SlowPlayer {
  playing = false;
  status = 'loading';
  private readonly events = new EventEmitter();
  private rate = 1;
  private time = 0;

  constructor() {
    setInterval(() => (this.time += this.playing && this.status === 'readyToPlay' ? this.rate / 10 : 0), 100);
  }
  get currentTime() {
    return this.time;
  }
  set currentTime(sec) {
    setTimeout(() => (this.time = sec - 0.001), 450);
  }
  get playbackRate() {
    return this.rate;
  }
  set playbackRate(rate) {
    this.rate = rate;
    this.playing = true;
  }
  play = () => (this.playing = true);
  pause = () => (this.playing = false);
  finish = () => this.events.emit('playToEnd');
  report(status: string) {
    this.status = status;
    this.events.emit('statusChange', { status });
  }
  addListener(name: string, listener: () => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }
}

function load(controller: PlaybackController) {
  const player = new SlowPlayer();
  const detach = controller.attach(player, player.play);
  player.report('readyToPlay');
  return { player, detach };
}

function started(start: PlaybackStart = { playing: true }) {
  const controller = new PlaybackController(600, start);
  return { controller, state: controller.state.getState, ...load(controller) };
}

const wait = (sec: number) => jest.advanceTimersByTime(sec * 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('counts only seconds really played: pauses, seeks and stalls add nothing', () => {
  const { controller, player, state } = started();
  wait(10);
  controller.pause();
  controller.seek(300);
  wait(60);
  controller.play();
  wait(5);
  player.report('loading');
  wait(20);

  expect(controller.playedSec()).toBeCloseTo(15, 1);
  expect(state()).toMatchObject({ positionSec: expect.closeTo(305, 1), playing: true, buffering: true });
});

it('never shows the old place, or the move before, while a seek lands', () => {
  const { controller } = started();
  wait(10);
  controller.seek(120);
  const seen: number[] = [];
  controller.state.subscribe(({ positionSec }) => seen.push(positionSec));
  wait(2);
  expect([Math.floor(Math.min(...seen)), Math.floor(Math.max(...seen))]).toEqual([120, 121]);
});

it('keeps a new rate until she plays', () => {
  const { controller, player } = started({ playing: false });
  controller.setRate(1.05);
  expect(player.playing).toBe(false);
  controller.play();
  expect(player.playbackRate).toBe(1.05);
});

it('carries a checkpoint into the first file, and the place into the next', () => {
  const { controller, detach } = started({ positionSec: 200, playedSec: 150, playing: true });
  wait(10);
  detach();
  wait(1);
  const { player } = load(controller);
  wait(1);
  expect([player.playing, Math.round(player.currentTime), Math.round(controller.playedSec())]).toEqual([
    true,
    210,
    160,
  ]);
});

it('shows a pause by the system, as for a phone call', () => {
  const { player, state } = started();
  player.pause();
  wait(1);
  expect(state().playing).toBe(false);
});

it('ends with the video, or when she skips past the last move', () => {
  const [played, skipped] = [started(), started()];
  played.player.finish();
  skipped.controller.seek(900);
  for (const { controller, state } of [played, skipped]) {
    expect(state()).toMatchObject({ positionSec: 600, playing: false, ended: true });
    expect(controller.position()).toBe(600);
  }
});

it('ends with the new cut, when that is longer than the one she began', () => {
  const { controller, state } = started();
  controller.setDuration(660);
  controller.seek(630);
  expect(state()).toMatchObject({ positionSec: 630, ended: false });
});

it('holds her place through a failure, and plays on from it after a retry', () => {
  const { controller, player, detach, state } = started();
  wait(30);
  player.report('error');
  player.currentTime = 0;
  wait(5);
  expect([state().failed, Math.round(controller.position())]).toEqual([true, 30]);

  detach();
  load(controller);
  wait(1);
  expect(state()).toMatchObject({ failed: false, playing: true, positionSec: expect.closeTo(30.6, 0) });
});
