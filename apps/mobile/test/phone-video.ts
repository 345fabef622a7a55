const LOAD_MS = 50;
const FRAME_MS = 100;

/** Every player made so far. */
export const players: VideoPlayer[] = [];

/** Plays by the test's clock. It has iOS's defaults, and like the native ones it cannot be used once released. */
class VideoPlayer extends globalThis.expo.SharedObject {
  audioMixingMode = 'doNotMix';
  status = 'loading';
  playbackRate = 1;
  isReleased = false;
  private seconds = 0;
  private frames?: ReturnType<typeof setInterval>;

  constructor(readonly source: { uri: string }) {
    super();
    players.push(this);
    setTimeout(() => {
      this.status = 'readyToPlay';
      this.emit('statusChange', { status: this.status });
    }, LOAD_MS);
  }

  get playing() {
    return this.frames !== undefined && this.status === 'readyToPlay';
  }

  get currentTime() {
    this.mustBeAlive();
    return this.seconds;
  }

  set currentTime(seconds: number) {
    this.mustBeAlive();
    this.seconds = seconds;
  }

  play() {
    this.mustBeAlive();
    this.frames ??= setInterval(() => {
      if (this.playing) this.seconds += (FRAME_MS / 1000) * this.playbackRate;
    }, FRAME_MS);
  }

  pause() {
    this.mustBeAlive();
    clearInterval(this.frames);
    this.frames = undefined;
  }

  release() {
    this.pause();
    this.isReleased = true;
  }

  private mustBeAlive() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

export const videoModule = { VideoPlayer };
