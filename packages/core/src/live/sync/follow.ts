/**
 * Keeps the guest's video with the host's. A small drift is worked off by playing a little faster or slower. For a
 * large one she seeks to a point ahead of the host and waits there until the host arrives. Unlike a seek made while
 * playing, that lands in step however long the seek took, so long as it was shorter than her lead.
 */

export const FOLLOW_TICK_MS = 50;

const SAMPLES = 3;
const DRIFT_SEC = { settled: 0.01, noticed: 0.025, far: 0.4 };
/** By how much to change the rate, above each drift. */
const NUDGES = [
  { above: 0.15, by: 0.2 },
  { above: 0.06, by: 0.1 },
  { above: 0.035, by: 0.05 },
  { above: 0, by: 0.02 },
];
const LEAD_SEC = { least: 0.45, most: 8, spare: 1.5 };
/** A player's position means little just after it starts. */
const SETTLE_MS = 150;
/** Falling far behind again this soon shows that the last meeting was missed. */
const MISSED_WITHIN_MS = 3000;
const BACK_OFF_MS = { first: 2000, most: 30_000 };

/** What the guest's phone sees at one tick. `now` is in milliseconds on any steady clock. */
interface Sighting {
  now: number;
  host: { playing: boolean; positionSec: number };
  guest: { buffering: boolean; positionSec: number };
  durationSec: number;
}

export interface Orders {
  playing: boolean;
  rate: number;
  seekSec?: number;
}

interface Follower {
  /** The latest drifts in seconds, positive when she is behind. */
  drifts: number[];
  rate: number;
  /** Where she has been sent to wait, paused, for the host. */
  meetingSec?: number;
  leadSec: number;
  /** When she last set off with the host. */
  metAt: number;
  /** Meetings missed in a row. */
  misses: number;
  /** Falling behind before then counts as another miss. */
  onTrialUntil: number;
  seen?: Sighting;
}

interface Step {
  follower: Follower;
  orders: Orders;
}

export const NEW_FOLLOWER: Follower = {
  drifts: [],
  rate: 1,
  leadSec: LEAD_SEC.least,
  metAt: -Infinity,
  misses: 0,
  onTrialUntil: -Infinity,
};

export function follow(before: Follower, seen: Sighting): Step {
  const follower = { ...(hostJumped(before.seen, seen) ? NEW_FOLLOWER : before), seen };
  if (!seen.host.playing) return rest(follower, seen);
  if (follower.meetingSec !== undefined) return waitAt(follower.meetingSec, follower, seen);
  return keepUp(follower, seen);
}

/** The host played, paused or sought, so nothing measured so far holds. */
function hostJumped(last: Sighting | undefined, { now, host }: Sighting): boolean {
  if (last?.host.playing !== host.playing) return true;
  const expected = last.host.positionSec + (host.playing ? (now - last.now) / 1000 : 0);
  return Math.abs(host.positionSec - expected) > (host.playing ? DRIFT_SEC.far : DRIFT_SEC.noticed);
}

const paused = (follower: Follower, seekSec?: number): Step => ({
  follower,
  orders: { playing: false, rate: 1, seekSec },
});
const playing = (follower: Follower): Step => ({ follower, orders: { playing: true, rate: follower.rate } });
const sendTo = (meetingSec: number, follower: Follower): Step =>
  paused({ ...follower, meetingSec, drifts: [], rate: 1 }, meetingSec);

/** One seek to the host's frame, even if the player lands beside it. A frame short of the end is not the end. */
function rest(follower: Follower, { host, guest, durationSec }: Sighting): Step {
  const isNear = Math.abs(host.positionSec - guest.positionSec) <= DRIFT_SEC.noticed;
  const isThere = follower.meetingSec !== undefined || (isNear && host.positionSec < durationSec);
  return isThere ? paused(follower) : sendTo(host.positionSec, follower);
}

/** After a second miss she plays on for ever longer between seeks, so that slow seeks never become a loop. */
function backOffMs(misses: number): number {
  return misses === 0 ? 0 : Math.min(BACK_OFF_MS.first * 2 ** (misses - 1), BACK_OFF_MS.most);
}

function waitAt(meetingSec: number, follower: Follower, { now, host, guest }: Sighting): Step {
  // A tick early, since a player takes about that long to start.
  const hostArrived = host.positionSec >= meetingSec - FOLLOW_TICK_MS / 1000;
  if (guest.buffering || !hostArrived) return paused(follower);
  const onTrialUntil = now + backOffMs(follower.misses) + MISSED_WITHIN_MS;
  return playing({ ...follower, meetingSec: undefined, metAt: now, onTrialUntil });
}

function keepUp(follower: Follower, seen: Sighting): Step {
  const { now, host, guest, durationSec } = seen;
  if (guest.buffering || now < follower.metAt + SETTLE_MS) return playing({ ...follower, drifts: [] });

  const drifts = [...follower.drifts, host.positionSec - guest.positionSec].slice(-SAMPLES);
  const drift = drifts.length === SAMPLES ? ([...drifts].sort((a, b) => a - b)[1] ?? 0) : 0;
  if (Math.abs(drift) <= DRIFT_SEC.far || now < follower.metAt + backOffMs(follower.misses)) {
    return playing({ ...follower, drifts, rate: rateFor(drift, follower.rate) });
  }

  const missed = drift > 0 && now < follower.onTrialUntil;
  const leadSec = missed
    ? Math.min((follower.leadSec + drift) * LEAD_SEC.spare, LEAD_SEC.most)
    : LEAD_SEC.least;
  const misses = missed ? follower.misses + 1 : 0;
  return sendTo(Math.min(host.positionSec + leadSec, durationSec), { ...follower, leadSec, misses });
}

/** Starts correcting later than it stops, so that the rate does not flutter. */
function rateFor(drift: number, rate: number): number {
  const size = Math.abs(drift);
  if (size <= (rate === 1 ? DRIFT_SEC.noticed : DRIFT_SEC.settled)) return 1;
  return 1 + Math.sign(drift) * (NUDGES.find(({ above }) => size > above)?.by ?? 0);
}
