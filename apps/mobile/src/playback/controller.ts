import { clamp } from '@coach/core/numbers';
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';
import { Playhead } from './playhead';

export interface PlaybackState {
  positionSec: number;
  /** What she asked for: it stays true while the video is buffering. */
  playing: boolean;
  buffering: boolean;
  ended: boolean;
  failed: boolean;
}

export interface PlaybackStart {
  positionSec?: number;
  playedSec?: number;
  playing?: boolean;
}

const TICK_MS = 200;

/** Commands take a moment to land. A player that disagrees for longer was paused or started by the system. */
const TICKS_TO_DISAGREE = 4;

/** One position and one set of commands, whichever file is loaded, and also while none is. */
export class PlaybackController {
  readonly state: StoreApi<PlaybackState>;
  private readonly playhead: Playhead;
  private attached: { player: VideoPlayer; play: () => void; isLoaded: boolean } | null = null;
  private rate = 1;
  private disagreements = 0;

  constructor(
    private durationSec: number,
    { positionSec = 0, playedSec = 0, playing = false }: PlaybackStart,
  ) {
    this.playhead = new Playhead(playedSec);
    this.state = createStore<PlaybackState>(() => ({
      positionSec,
      playing,
      buffering: true,
      ended: false,
      failed: false,
    }));
    this.seek(positionSec);
  }

  /** Exact at the moment of asking, where `state` is up to a tick old. */
  position = (): number => {
    if (this.attached?.isLoaded && !this.state.getState().ended)
      this.playhead.follow(this.attached.player.currentTime, this.attached.player.playbackRate);
    return this.playhead.positionSec;
  };

  playedSec = (): number => this.playhead.playedSec;

  play = (): void => {
    if (this.state.getState().ended) return;
    this.attached?.play();
    this.setPlaying(true);
    this.setRate(this.rate);
  };

  pause = (): void => {
    this.attached?.player.pause();
    this.setPlaying(false);
  };

  toggle = (): void => (this.state.getState().playing ? this.pause() : this.play());

  seek = (sec: number): void => {
    const positionSec = clamp(sec, 0, this.durationSec);
    this.position();
    this.playhead.jumpTo(positionSec);
    if (this.attached) this.attached.player.currentTime = positionSec;
    if (positionSec === this.durationSec) this.end();
    else this.state.setState({ positionSec, ended: false });
  };

  setDuration(durationSec: number): void {
    this.durationSec = durationSec;
  }

  setRate = (rate: number): void => {
    this.rate = rate;
    // On iOS, setting the rate starts a paused player.
    const player = this.state.getState().playing ? this.attached?.player : undefined;
    if (player && player.playbackRate !== rate) player.playbackRate = rate;
  };

  /** Carries on in this player until the returned function is called. */
  attach = (player: VideoPlayer, play: () => void): (() => void) => {
    this.attached = { player, play, isLoaded: false };
    const ticker = setInterval(() => this.tick(player), TICK_MS);
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.onStatus(status)),
      player.addListener('playToEnd', () => this.end()),
    ];
    this.onStatus(player.status);
    // Safari loads nothing until it is asked to play.
    if (this.state.getState().playing) this.play();

    return () => {
      // The native player has been released by now, and would throw if it were touched.
      this.attached = null;
      clearInterval(ticker);
      for (const subscription of subscriptions) subscription.remove();
      this.state.setState({ buffering: true, failed: false });
    };
  };

  private setPlaying(playing: boolean): void {
    this.disagreements = 0;
    this.state.setState({ playing, positionSec: this.position() });
  }

  private onStatus(status: VideoPlayerStatus): void {
    if (!this.attached) return;
    if (status === 'readyToPlay' && !this.attached.isLoaded) {
      if (this.playhead.positionSec > 0) this.seek(this.playhead.positionSec);
      this.attached.isLoaded = true;
    }
    // A failed player may report any time at all.
    if (status === 'error') this.attached.isLoaded = false;
    this.state.setState({
      buffering: status === 'loading' || !this.attached.isLoaded,
      failed: status === 'error',
    });
  }

  private tick(player: VideoPlayer): void {
    const { playing, buffering, ended, failed, positionSec } = this.state.getState();
    if (ended || failed) return;
    this.disagreements = buffering || player.playing === playing ? 0 : this.disagreements + 1;
    if (this.disagreements === TICKS_TO_DISAGREE) this.toggle();
    else if (this.position() !== positionSec) this.state.setState({ positionSec: this.playhead.positionSec });
  }

  private end(): void {
    this.attached?.player.pause();
    this.position();
    this.playhead.jumpTo(this.durationSec);
    this.state.setState({ positionSec: this.durationSec, playing: false, ended: true });
  }
}
