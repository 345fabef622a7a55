/** A player reports its time a little late or early, and a seek lands within a frame or so. */
const SLACK_SEC = 0.5;

/** A seek that has not landed by now never will, as when a film is shorter than its record says. */
const SEEK_PATIENCE_SEC = 5;

/** Turns a player's readings into a steady position, and into the seconds really played. */
export class Playhead {
  positionSec = 0;
  private readAt = performance.now();
  private isSeeking = false;

  constructor(public playedSec: number) {}

  jumpTo(positionSec: number): void {
    this.positionSec = positionSec;
    this.readAt = performance.now();
    this.isSeeking = true;
  }

  follow(readingSec: number, rate: number): void {
    const now = performance.now();
    const elapsedSec = (now - this.readAt) / 1000;
    const stepSec = readingSec - this.positionSec;
    const gotThereByPlaying = stepSec > -SLACK_SEC && stepSec < elapsedSec * rate + SLACK_SEC;
    // iOS goes on reporting the old time until a seek has landed.
    if (this.isSeeking && !gotThereByPlaying && elapsedSec < SEEK_PATIENCE_SEC) return;

    this.isSeeking = false;
    this.readAt = now;
    // A seek to a move's start can land a hair before it, which must not show the move before.
    if (gotThereByPlaying && stepSec < 0) return;
    if (gotThereByPlaying) this.playedSec += stepSec;
    this.positionSec = readingSec;
  }
}
