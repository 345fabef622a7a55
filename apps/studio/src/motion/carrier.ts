/** What holds a hand or foot in place: the room, or another part of her body. */
import type { Vector3 } from 'three';
import { curve, rotation, vec, type Vec } from '../math';
import {
  FOREARM,
  pointOn,
  SHIN,
  THIGH,
  UPPER_ARM,
  type Bone,
  type LimbBone,
  type Side,
  type Skeleton,
} from '../skeleton';
import { sided } from './direction';
import type { BodyPart, LimbPart, Patch } from './types';

export type Carrier = 'room' | BodyPart;

/** 1 for the carrier and 0 for the rest, so that a 1 survives only between two keys that agree. */
export type Carriage = Record<Carrier, number>;

interface Shape {
  bone: LimbBone;
  from: Vec;
  to: Vec;
  radius: (along: number) => number;
}

function shape(bone: LimbBone, length: number, radii: [root: number, middle: number, tip: number]): Shape {
  return { bone, from: [0, 0, 0], to: [0, -length, 0], radius: curve([0, 0.5, 1], radii) };
}

const thigh = shape('thigh', THIGH, [0.085, 0.079, 0.048]);
const shin = shape('shin', SHIN, [0.048, 0.042, 0.028]);
const foot: Shape = { bone: 'foot', from: [0, -0.04, 0], to: [0, -0.065, 0.17], radius: () => 0.035 };

const SHAPES: Record<LimbPart, Shape> = {
  thigh,
  shin,
  foot,
  otherThigh: thigh,
  otherShin: shin,
  otherFoot: foot,
  otherUpperArm: shape('upperArm', UPPER_ARM, [0.047, 0.041, 0.033]),
  otherForearm: shape('forearm', FOREARM, [0.034, 0.03, 0.02]),
  otherHand: shape('hand', 0.17, [0.016, 0.014, 0.01]),
};

const CARRIERS = ['room', 'pelvis', 'chest', 'head', ...Object.keys(SHAPES)] as Carrier[];
const ROOM: Bone = { position: vec(), rotation: rotation(0) };
const OTHER = { L: 'R', R: 'L' } as const;

export const carriage = (carrier: Carrier | undefined): Carriage =>
  Object.fromEntries(CARRIERS.map((name) => [name, Number(name === carrier)])) as Carriage;

export const carrierOf = (carriedBy: Carriage): Carrier | undefined =>
  CARRIERS.find((name) => carriedBy[name] === 1);

export const isOtherArm = (carrier: Carrier | undefined): boolean =>
  carrier === 'otherUpperArm' || carrier === 'otherForearm' || carrier === 'otherHand';

/** The side whose "outward" a carrier's axes use. */
export const sideOf = (carrier: Carrier, side: Side): Side =>
  carrier.startsWith('other') ? OTHER[side] : side;

export function boneOf(skeleton: Skeleton, side: Side, carrier: Carrier = 'room'): Bone {
  if (carrier === 'room') return ROOM;
  if (carrier === 'pelvis' || carrier === 'chest' || carrier === 'head') return skeleton[carrier];
  return skeleton[`${SHAPES[carrier].bone}${sideOf(carrier, side)}`];
}

/** The point in the room that is this far off a patch of skin. */
export function abovePatch(
  skeleton: Skeleton,
  side: Side,
  part: LimbPart,
  { along, face }: Patch,
  gap: number,
): Vector3 {
  const { from, to, radius } = SHAPES[part];
  const onAxis = vec(...from).lerp(vec(...to), along);
  const outward = sided(sideOf(part, side), face).setLength(radius(along) + gap);
  return pointOn(boneOf(skeleton, side, part), onAxis.add(outward).toArray());
}
