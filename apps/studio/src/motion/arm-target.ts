/** Turns each way of writing a hand into the numbers that are interpolated. */
import type { Quaternion, Vector3 } from 'three';
import { chain, DEG, relative, rotated, rotation, smoothstep, toTuple, turnToHeight } from '../math';
import { FOREARM, localTo, SIGN, UPPER_ARM, type Side, type Skeleton } from '../skeleton';
import { placeShoulder, type ArmTarget } from './arm';
import { abovePatch, boneOf, carriage, sideOf, type Carrier } from './carrier';
import { sided, sidedPlace } from './direction';
import { handFrame, keepFingersUp, WRIST_HEIGHT } from './hand';
import { alongBones, ARM, spanOf, through, twoBone, type Reach } from './ik';
import type { Direction, Girdle, Hand } from './types';

/** From the wrist to the middle of the palm, and from there to its skin. */
const TO_PALM = 0.06;
const PALM_DEPTH = 0.017;
/** A relaxed hand is seldom flat, so its wrist lies higher than a planted one. */
const RESTING_WRIST = 0.028;

export function handCarrier(spec: Hand): Carrier | undefined {
  if ('on' in spec) return spec.on;
  if ('hold' in spec) return spec.hold;
  return 'aim' in spec || 'upperArm' in spec ? undefined : 'room';
}

/** Reads one of the entry's directions into the room's axes. */
function inRoom(skeleton: Skeleton, side: Side, spec: Hand, direction: Direction): Vector3 {
  const axes = ('axes' in spec ? spec.axes : handCarrier(spec)) ?? 'room';
  return sided(sideOf(axes, side), direction).applyQuaternion(boneOf(skeleton, side, axes).rotation);
}

function reachOf(skeleton: Skeleton, side: Side, spec: Hand, root: Vector3): Reach {
  const towards = (direction: Direction) => inRoom(skeleton, side, spec, direction);
  if ('upperArm' in spec) return alongBones(ARM, root, towards(spec.upperArm), towards(spec.forearm));
  if ('elbowAt' in spec) {
    const elbow = sidedPlace(side, spec.elbowAt, ARM.jointHeight);
    return through(root, elbow, towards(spec.forearm).setLength(FOREARM).add(elbow));
  }
  if ('hold' in spec) {
    const palm = abovePatch(skeleton, side, spec.hold, spec, PALM_DEPTH);
    const fingers = towards(spec.fingers).projectOnPlane(towards(spec.face));
    return { root, tip: palm.sub(fingers.setLength(TO_PALM)), pole: sided(side, spec.elbow) };
  }
  const pole = towards(spec.elbow);
  if ('floor' in spec) return { root, pole, tip: sidedPlace(side, spec.floor, WRIST_HEIGHT) };
  if ('at' in spec) return { root, pole, tip: sided(side, spec.at) };
  if ('on' in spec)
    return { root, pole, tip: towards(spec.offset).add(boneOf(skeleton, side, spec.on).position) };
  const line = towards(spec.aim).setLength(spanOf(ARM, spec.bend ?? 8));
  if (spec.rests) line.applyQuaternion(turnToHeight(line, RESTING_WRIST - root.y));
  return { root, pole, tip: line.add(root) };
}

function handOf(skeleton: Skeleton, side: Side, spec: Hand, forearm: Quaternion): Quaternion {
  const towards = (direction: Direction) => inRoom(skeleton, side, spec, direction);
  if ('floor' in spec) {
    return handFrame(side, rotated([0, 0, 1], rotation(0, (spec.turn ?? 0) * SIGN[side])), towards('down'));
  }
  if ('hold' in spec) {
    const palm = towards(spec.face).negate();
    return handFrame(side, towards(spec.fingers).projectOnPlane(palm), palm);
  }
  const fingers = spec.fingers ? towards(spec.fingers) : rotated([0, -1, 0], forearm);
  return handFrame(side, fingers, spec.palm ? towards(spec.palm) : rotated([-SIGN[side], 0, 0], forearm));
}

function defaultCurl(spec: Hand): number {
  return 'floor' in spec || 'elbowAt' in spec ? 0 : 0.2;
}

export function armTarget(skeleton: Skeleton, side: Side, spec: Hand, girdle: Girdle = {}): ArmTarget {
  const toChest = skeleton.chest.rotation.clone().invert();
  const reachWith = (shrug: number, protract: number) =>
    reachOf(skeleton, side, spec, placeShoulder(skeleton, side, shrug, protract));

  // The shoulder girdle follows the upper arm: up as it rises, forward as it reaches.
  const extra = spec.shoulder ?? girdle;
  const upperArm = rotated([0, -1, 0], chain(toChest, twoBone(ARM, reachWith(0, 0)).upper));
  const shrug =
    -6 + 30 * smoothstep(15, 190, upperArm.angleTo(sided(side, 'down')) / DEG) + (extra.shrug ?? 0);
  const protract = 11 * upperArm.z + (extra.forward ?? 0);

  const reach = reachWith(shrug, protract);
  const line = reach.tip.clone().sub(reach.root);
  const { upper, lower } = twoBone(ARM, reach);
  const toElbow = rotated([0, -UPPER_ARM, 0], upper);
  const elbow =
    'elbowAt' in spec ? sidedPlace(side, spec.elbowAt, ARM.jointHeight) : toElbow.clone().add(reach.root);
  const carrier = handCarrier(spec);
  const bone = boneOf(skeleton, side, carrier);
  const written = handOf(skeleton, side, spec, lower);
  const hand = carrier ? written : keepFingersUp(written, reach.tip.y);
  const onCarrier = relative(bone.rotation, hand);
  return {
    carriedBy: carriage(carrier),
    position: localTo(bone, reach.tip).toArray(),
    fingers: rotated([0, -1, 0], onCarrier).toArray(),
    palm: rotated([-SIGN[side], 0, 0], onCarrier).toArray(),
    straight: 'straight' in spec && spec.straight ? 1 : 0,
    onElbow: 'elbowAt' in spec ? 1 : 0,
    elbow: elbow.toArray(),
    aim: line.clone().normalize().applyQuaternion(toChest).toArray(),
    span: line.length(),
    wrist: toTuple(relative(lower, hand)),
    pole: toElbow.projectOnPlane(line).normalize().applyQuaternion(toChest).toArray(),
    shrug,
    protract,
    curl: spec.curl ?? defaultCurl(spec),
  };
}
