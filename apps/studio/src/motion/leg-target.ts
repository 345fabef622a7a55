/** Turns each way of writing a foot into the numbers that are interpolated. */
import { Quaternion, type Vector3 } from 'three';
import { chain, DEG, relative, rotated, rotation, toSwingTwist, toTuple, turnToHeight, vec } from '../math';
import { jointOf, localTo, SIGN, THIGH, type Side, type Skeleton } from '../skeleton';
import { abovePatch, boneOf, carriage, type Carrier } from './carrier';
import { sided, sidedPlace } from './direction';
import { ballOf, type Stance } from './foot';
import { alongBones, LEG, type Reach } from './ik';
import {
  KNEE_HEIGHT,
  kneelingStance,
  legAtClearance,
  placedLeg,
  reachingLeg,
  reachOf,
  type AnkleAngles,
  type LegPose,
  type LegTarget,
} from './leg';
import type { Foot, FreeLeg, LooseFoot, PlacedFoot, ReachingLeg } from './types';

const ANKLE_RADIUS = 0.028;

/** A solved leg, with whatever its author fixed about it. */
interface Reading {
  leg: LegPose;
  fixed?: Partial<LegTarget>;
}

export function footCarrier(spec: Foot): Carrier | undefined {
  if ('on' in spec) return spec.on;
  const swings = ('thigh' in spec || 'flex' in spec) && !spec.rests;
  return swings ? undefined : 'room';
}

function readPlaced(hip: Vector3, side: Side, spec: PlacedFoot): Reading {
  const angles = {
    heel: spec.heel ?? ('kneel' in spec ? 155 : 0),
    turn: (spec.turn ?? 0) * SIGN[side],
    roll: -(spec.roll ?? 0) * SIGN[side],
  };
  if ('at' in spec) {
    const stance: Stance = { ...angles, ball: sided(side, spec.at).toArray() };
    const pole = spec.knee
      ? sided(side, spec.knee)
      : rotated([0, 0.2, 1], rotation(angles.heel, angles.turn));
    return {
      leg: placedLeg(hip, stance, { towards: pole.normalize() }),
      fixed: { placed: 1, stance, pole: pole.toArray(), straight: spec.straight ? 1 : 0 },
    };
  }
  const knee = sidedPlace(side, spec.kneel, KNEE_HEIGHT);
  const stance = kneelingStance(knee, angles);
  return {
    leg: placedLeg(hip, stance, { at: knee }),
    fixed: { placed: 1, stance, kneeling: 1, knee: knee.toArray() },
  };
}

function readReaching(skeleton: Skeleton, side: Side, spec: ReachingLeg, angles: AnkleAngles): Reading {
  const reach = { root: jointOf(skeleton, `hip${side}`), pole: sided(side, spec.knee) };
  if ('on' in spec) {
    const tip = abovePatch(skeleton, side, spec.on, spec, spec.gap ?? ANKLE_RADIUS);
    return { leg: reachingLeg({ ...reach, tip }, angles) };
  }
  const toAnkle = { ...reach, tip: sidedPlace(side, spec.ankle, ANKLE_RADIUS) };
  return { leg: spec.ankle.length === 2 ? legAtClearance(toAnkle, angles, 0) : reachingLeg(toAnkle, angles) };
}

function freeReach(skeleton: Skeleton, side: Side, spec: FreeLeg): Reach {
  const hip = jointOf(skeleton, `hip${side}`);
  if ('thigh' in spec && spec.shin)
    return alongBones(LEG, hip, sided(side, spec.thigh), sided(side, spec.shin));
  const pelvis = skeleton.pelvis.rotation;
  const thigh =
    'thigh' in spec
      ? sided(side, spec.thigh).normalize().applyQuaternion(pelvis.clone().invert())
      : rotated([0, -1, 0], rotation(-spec.flex, 0, (spec.spread ?? 0) * SIGN[side]));
  const swing = new Quaternion().setFromUnitVectors(vec(0, -1, 0), thigh);
  const upper = chain(pelvis, swing, rotation(0, (spec.turn ?? 0) * SIGN[side]));
  return reachOf(hip, { upper, lower: chain(upper, rotation(spec.bend ?? 5)) });
}

function readFree(skeleton: Skeleton, side: Side, spec: FreeLeg, angles: AnkleAngles): Reading {
  const reach = freeReach(skeleton, side, spec);
  for (let round = 0; spec.rests && round < 6; round++) {
    const line = reach.tip.clone().sub(reach.root);
    const lowering = turnToHeight(line, line.y - ballOf(reachingLeg(reach, angles)).y);
    reach.tip = line.applyQuaternion(lowering).add(reach.root);
    reach.pole.applyQuaternion(lowering);
  }
  return { leg: reachingLeg(reach, angles) };
}

function readLoose(skeleton: Skeleton, side: Side, spec: LooseFoot): Reading {
  const angles = {
    foot: toTuple(rotation(spec.point ?? 20, 0, -(spec.sickle ?? 0) * SIGN[side])),
    toeBend: 0,
  };
  return 'knee' in spec ? readReaching(skeleton, side, spec, angles) : readFree(skeleton, side, spec, angles);
}

export function legTarget(skeleton: Skeleton, side: Side, spec: Foot): LegTarget {
  const hip = jointOf(skeleton, `hip${side}`);
  const { leg, fixed } =
    'at' in spec || 'kneel' in spec ? readPlaced(hip, side, spec) : readLoose(skeleton, side, spec);
  const carrier = footCarrier(spec);
  const bone = boneOf(skeleton, side, carrier);
  const ball = ballOf(leg);
  return {
    placed: 0,
    stance: { ball: ball.toArray(), heel: 0, turn: 0, roll: 0 },
    straight: 0,
    kneeling: 0,
    knee: rotated([0, -THIGH, 0], leg.upper).add(hip).toArray(),
    carriedBy: carriage(carrier),
    ankle: localTo(bone, leg.ankle).toArray(),
    pole: reachOf(hip, leg).pole.applyQuaternion(bone.rotation.clone().invert()).toArray(),
    grounded: ball.y < 0.001 ? 1 : 0,
    hip: toSwingTwist(relative(skeleton.pelvis.rotation, leg.upper)),
    bend: leg.upper.angleTo(leg.lower) / DEG,
    foot: toTuple(relative(leg.lower, leg.foot)),
    toeBend: leg.toeBend,
    ...fixed,
  };
}
