/** Each check must fire on a move broken in exactly that way, and stay quiet on its sound twin. */
import { describe, expect, test } from 'vitest';
import type { Hand, Move, Pose } from '../motion/types';
import { checkMove } from './check-move';

function movingTo(other: Pose, rest: Partial<Move> = {}) {
  const steps = [
    { to: 'other', seconds: 0.5 },
    { to: 'start', seconds: 0.5 },
  ];
  return checkMove({
    name: 'Test',
    camera: { yaw: 0, pitch: 0 },
    poses: { start: {}, other },
    steps,
    ...rest,
  }).join('\n');
}
const holding = (pose: Pose, rest: Partial<Move> = {}) =>
  movingTo({}, { poses: { start: pose, other: {} }, ...rest });

const DIP: Pose = { at: [0, 0.85, -0.03] };

describe('her bones', () => {
  test('a small dip passes', () => {
    expect(movingTo(DIP)).toBe('');
  });

  test.each<[string, Pose]>([
    ['toesL slides', { ...DIP, footL: { at: [0.2, 0, 0.11] } }],
    ['footL out of reach', { at: [0, 1, 0] }],
    ['neck turn', { head: { turn: 120 } }],
  ])('%s', (fault, pose) => {
    expect(movingTo(pose)).toContain(fault);
  });

  test('a loop must close', () => {
    expect(movingTo(DIP, { steps: [{ to: 'other', seconds: 0.5 }] })).toContain('loop gap');
  });

  test('nothing snaps', () => {
    const steps = [
      { to: 'other', seconds: 0.03 },
      { to: 'start', seconds: 0.5 },
    ];
    expect(movingTo({ head: { turn: 70 } }, { steps })).toContain('snaps');
  });
});

describe('the floor', () => {
  const AIRBORNE: Pose = { at: [0, 1, 0], feet: { at: [0.1, 0.1, 0.11] } };

  test('she does not sink into it', () => {
    expect(movingTo({ ...DIP, feet: { at: [0.1, -0.03, 0.11] } })).toMatch(/foot. sinks into the floor/);
  });

  test('she may jump but not float', () => {
    expect(movingTo(AIRBORNE, { seconds: 0.6 })).toBe('');
    expect(holding(AIRBORNE)).toContain('hangs in the air');
  });

  test('a foot does not hover just above it', () => {
    expect(holding({ footL: { at: [0.1, 0.022, 0.11] } })).toContain('footL hovers');
  });
});

describe('balance', () => {
  const ONE_LEG: Pose = {
    at: [0, 0.89, 0],
    footR: { at: [0.16, 0, 0.11] },
    footL: { at: [0.05, 0.15, 0.11], heel: 30 },
  };

  test('on one leg her weight must be over that foot', () => {
    expect(holding(ONE_LEG)).toContain('topple to her left');
    expect(holding({ ...ONE_LEG, at: [-0.15, 0.89, 0] })).toBe('');
  });

  test('a quick step needs no shift of weight', () => {
    const start = { ...ONE_LEG, footL: { at: [0.05, 0, 0.11] } } satisfies Pose;
    expect(movingTo({}, { poses: { start, other: ONE_LEG }, seconds: 0.7 })).toBe('');
  });

  test('a hand on the wall holds her up', () => {
    const handL: Hand = { at: [0.531, 1.25, 0.05], palm: 'out', fingers: 'up', elbow: 'down', curl: 0 };
    expect(holding({ ...ONE_LEG, handL }, { wall: { side: 'left', distance: 0.55 } })).toBe('');
  });
});

describe('the chair and the wall', () => {
  const seatedAt = (height: number) =>
    holding(
      {
        at: [0, height, 0.05],
        feet: { at: [0.12, 0, 0.58] },
        hands: { aim: 'front', elbow: 'down', palm: 'in' },
      },
      { chair: { at: [0, 0] } },
    );

  test('she sits on the seat, not in it or above it', () => {
    expect(seatedAt(0.515)).toBe('');
    expect(seatedAt(0.46)).toContain('sinks into the chair');
    expect(seatedAt(0.58)).toContain('never touches the chair');
  });

  test('she reaches the wall without going through it', () => {
    expect(holding({}, { wall: { side: 'back', distance: 0.05 } })).toContain('sinks into the wall');
    expect(holding({}, { wall: { side: 'back', distance: 0.3 } })).toContain('never touches the wall');
  });
});

describe('passing through herself', () => {
  test('a hand stays out of her body', () => {
    const handL: Hand = { on: 'pelvis', offset: [0.05, 0.15, 0.04], elbow: 'out', palm: 'back' };
    expect(movingTo({ handL })).toContain('handL inside');
  });

  test('one leg does not swing through the other', () => {
    expect(movingTo({ ...DIP, footL: { at: [-0.25, 0.05, 0.11] } })).toMatch(/shinR passes through shinL/);
  });

  test('a dumbbell stays out of her thigh', () => {
    const hands: Hand = { at: [0.12, 0.86, 0.125], palm: 'in', fingers: 'down', elbow: 'out', curl: 1 };
    expect(holding({ at: [0, 0.9, 0], pelvis: { pitch: 14 }, hands })).not.toContain('passes through');
    expect(holding({ at: [0, 0.9, 0], pelvis: { pitch: 14 }, hands }, { dumbbells: 'pair' })).toContain(
      'dumbbell passes through thigh',
    );
  });

  test('a band does not cut through her chest', () => {
    const hands: Hand = { aim: [1, -0.2, 0], elbow: 'back', palm: 'down', curl: 1 };
    expect(holding({ hands }, { band: 'hands' })).toContain('band passes through trunk');
  });
});
