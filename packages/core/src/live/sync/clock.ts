import { meanOf } from '../../numbers';

const KEPT = 16;
const TRUSTED = 3;

/** One ping and its pong, in milliseconds. */
export interface Probe {
  roundTrip: number;
  /** What to add to the phone's clock to get the server's, if the two legs took equally long. */
  offset: number;
}

export function withProbe(
  probes: readonly Probe[],
  pong: { clientTime: number; serverTime: number },
  now: number,
): Probe[] {
  const roundTrip = now - pong.clientTime;
  return [...probes, { roundTrip, offset: pong.serverTime + roundTrip / 2 - now }].slice(-KEPT);
}

/** Trusts the quickest probes, which had the least time to be delayed on one leg. Null without any. */
export function clockOffset(probes: readonly Probe[]): number | null {
  const quickest = [...probes].sort((a, b) => a.roundTrip - b.roundTrip).slice(0, TRUSTED);
  return meanOf(quickest, (probe) => probe.offset);
}
