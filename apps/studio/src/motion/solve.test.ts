import { describe, expect, test } from 'vitest';
import { DEG, rotated, vec } from '../math';
import { proxyMeshes } from '../model/figure';
import { skin } from '../model/skinning';
import { localTo, pointOn, type BoneName, type Skeleton } from '../skeleton';
import { mirrorPose } from './mirror';
import { resolve, solve } from './solve';
import { timelineOf } from './timeline';
import type { Hand, Pose } from './types';

const posed = (pose: Pose) => solve(resolve(pose, 'pelvis'), 'pelvis').skeleton;

function between(from: Pose, to: Pose) {
  const steps = [{ to: 'to', seconds: 0.4 }];
  const { frame, frameCount } = timelineOf({
    name: 'Test',
    camera: { yaw: 0, pitch: 0 },
    poses: { from, to },
    steps,
  });
  return Array.from({ length: frameCount + 1 }, (_, index) => frame(index).skeleton);
}

const kneeBend = ({ thighL, shinL }: Skeleton) => thighL.rotation.angleTo(shinL.rotation) / DEG;

/** Bands of the standing figure, by height. */
const REGIONS = { hips: [0.78, 1.05], chest: [1.18, 1.42], head: [1.5, 2] };

function lowestSkin(skeleton: Skeleton, part: keyof typeof REGIONS) {
  const [from, to] = REGIONS[part];
  let lowest = Infinity;
  for (const { mesh, positions } of skin(proxyMeshes({}), skeleton)) {
    for (let i = 0; i < positions.length; i += 3) {
      const [x, y] = [mesh.positions[i], mesh.positions[i + 1]];
      if (y > from && y < to && Math.abs(x) < 0.2) lowest = Math.min(lowest, positions[i + 1]);
    }
  }
  return lowest;
}

const ARMS_FORWARD: Hand = { aim: 'front', elbow: 'down', axes: 'chest' };
const LYING: Pose = { rests: ['hips', 'chest', 'head'], feet: { flex: 0, rests: true }, hands: ARMS_FORWARD };
const ON_BACK: Pose = { ...LYING, pelvis: { pitch: -90 } };
const SITTING: Pose = { rests: ['hips'], feet: { flex: 90, rests: true }, hands: ARMS_FORWARD };

describe('resting', () => {
  test.each<[string, Pose]>([
    ['on her back', ON_BACK],
    ['face down', { ...LYING, pelvis: { pitch: 90 }, hands: { aim: 'out', elbow: 'up' } }],
    [
      'on her side',
      { ...LYING, rests: ['hips', 'chest'], pelvis: { pitch: -90, twist: 90 }, feet: { flex: 45, bend: 90 } },
    ],
    ['sitting', SITTING],
  ])('%s, her skin is within a centimetre of the mat', (_, pose) => {
    for (const part of pose.rests ?? []) {
      const height = lowestSkin(posed(pose), part);
      expect(Math.abs(height), part).toBeLessThan(0.01);
    }
  });

  test('a seat raises her by its height', () => {
    const onChair = posed({ ...SITTING, seat: 0.45 });
    expect(onChair.pelvis.position.y - posed(SITTING).pelvis.position.y).toBeCloseTo(0.45, 5);
  });

  test('a roughly placed trunk settles onto her knees and elbows', () => {
    const { shinL, forearmR } = posed({
      at: [0, 0.5, 0],
      pelvis: { pitch: 108 },
      feet: { kneel: [0.1, 0] },
      hands: { elbowAt: [0.15, 0.42], forearm: 'front' },
    });
    expect(shinL.position.distanceTo(vec(0.1, 0.045, 0))).toBeLessThan(0.002);
    expect(forearmR.position.distanceTo(vec(-0.15, 0.032, 0.42))).toBeLessThan(0.002);
  });

  test('a knee that falls outward stops at the mat', () => {
    const { shinL } = posed({ ...SITTING, feet: { ankle: [0.07, 0.3], knee: [1, -1, 0] } });
    expect(shinL.position.y).toBeCloseTo(0.045, 3);
  });
});

describe('legs', () => {
  test('a straight leg stays straight as it swings', () => {
    const swing = between(
      { footL: { flex: -25, bend: 5 } },
      { footL: { thigh: 'front', bend: 5, point: 0 } },
    );
    expect(kneeBend(swing[8])).toBeCloseTo(5, 1);
    expect(swing.at(-1)?.shinL.position.y).toBeCloseTo(0.913, 3);
  });

  test('lifting the toes leaves the heel where it was', () => {
    const frames = between(
      { at: [0, 0.88, 0], footL: { at: [0.1, 0, 0.2] } },
      { footL: { at: [0.1, 0, 0.2], heel: -30 } },
    );
    const heels = frames.map(({ toesL }) => pointOn(toesL, [0, -0.025, -0.17]));
    for (const heel of heels) expect(heel.distanceTo(heels[0])).toBeLessThan(0.001);
    expect(frames.at(-1)?.toesL.position.y).toBeGreaterThan(0.09);
  });

  test('a foot rolled onto its outer edge shows its sole to the other foot', () => {
    const { footL, footR } = posed({ at: [0, 0.88, 0], feet: { at: [0.15, 0, 0.1], roll: 30 } });
    expect(rotated([0, -1, 0], footL.rotation).x).toBeCloseTo(-0.5);
    expect(rotated([0, -1, 0], footR.rotation).x).toBeCloseTo(0.5);
  });
});

describe('a carried limb keeps its place while its carrier moves', () => {
  const crossed: Pose = {
    ...ON_BACK,
    footR: { flex: 70, bend: 90 },
    footL: { on: 'otherThigh', along: 0.85, face: 'front', knee: 'out' },
  };
  const hugging: Pose = {
    ...ON_BACK,
    footL: { flex: 105, bend: 90 },
    handL: { hold: 'thigh', along: 0.7, face: 'out', fingers: 'back', elbow: 'out' },
  };
  const across: Pose = {
    handR: { aim: [-0.4, 0, 1], elbow: 'down' },
    handL: { hold: 'otherUpperArm', along: 0.9, face: 'back', fingers: 'out', elbow: 'down' },
  };

  test.each<[BoneName, BoneName, Pose, Pose]>([
    ['footL', 'thighR', crossed, { footR: { flex: 110, bend: 90 } }],
    ['handL', 'thighL', hugging, { footL: { flex: 130, bend: 90 } }],
    ['handL', 'upperArmR', across, { handR: { aim: [-1, 0, 0.7], elbow: 'down' } }],
  ])('%s on %s', (limb, carrier, from, to) => {
    const places = between(from, to).map((skeleton) => localTo(skeleton[carrier], skeleton[limb].position));
    for (const place of places) expect(place.distanceTo(places[0])).toBeLessThan(1e-4);
  });
});

test('a mirrored pose is the same pose seen in a mirror', () => {
  const pose: Pose = {
    ...SITTING,
    spine: { side: 10, twist: 20 },
    head: { tilt: 20, turn: 10 },
    footL: { flex: 100, spread: 20, turn: 30, bend: 40, sickle: 10 },
    handR: { upperArm: 'out', forearm: 'up', palm: 'front' },
  };
  const [one, other] = [posed(pose), posed(mirrorPose(pose))];
  const twins: [BoneName, BoneName][] = [
    ['toesL', 'toesR'],
    ['thumb2R', 'thumb2L'],
    ['head', 'head'],
  ];
  for (const [bone, twin] of twins) {
    const reflected = other[twin].position.clone().multiply(vec(-1, 1, 1));
    expect(one[bone].position.distanceTo(reflected)).toBeLessThan(1e-6);
  }
});

test('a hand does not jump when it leaves the mat at the top of a breath', () => {
  const targets = resolve({ ...SITTING, hands: { floor: [0.22, 0], elbow: 'back' } }, 'pelvis');
  targets.trunk.breath = 1;
  const planted = solve(targets, 'pelvis').skeleton.handL.position;
  targets.arms.L.carriedBy.room = 0.999;
  expect(solve(targets, 'pelvis').skeleton.handL.position.distanceTo(planted)).toBeLessThan(0.002);
});

test('a knee stays put while its toes untuck', () => {
  const kneeling = (heel: number): Pose => ({ at: [0, 0.465, 0], feet: { kneel: [0.085, 0], heel } });
  for (const { shinL } of between(kneeling(80), kneeling(160))) {
    expect(shinL.position.distanceTo(vec(0.085, 0.045, 0))).toBeLessThan(0.001);
  }
});
