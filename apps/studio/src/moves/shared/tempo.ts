import type { Step } from '../../motion/types';

type Path<Name> = [start: Name, halfway: Name, end: Name];

function rep<Name extends string>(
  [start, halfway, end]: Path<Name>,
  out: number,
  back: number,
): Step<Name>[] {
  return [
    { to: halfway, seconds: out / 2, pass: true },
    { to: end, seconds: out / 2, hold: 0.15 },
    { to: halfway, seconds: back / 2, pass: true },
    { to: start, seconds: back / 2, hold: 0.2 },
  ];
}

// Lowering takes longer than lifting, as it does when the weight is under control.
export const lowerThenLift = <Name extends string>(...path: Path<Name>): Step<Name>[] => rep(path, 1.45, 1.2);
export const liftThenLower = <Name extends string>(...path: Path<Name>): Step<Name>[] => rep(path, 1.15, 1.5);

/** Swings out to a pose and flows back through the start, into the other side. */
export function beat<Name extends string>(start: Name, peak: Name, seconds: number): Step<Name>[] {
  return [
    { to: peak, seconds: seconds / 2 },
    { to: start, seconds: seconds / 2, pass: true },
  ];
}
