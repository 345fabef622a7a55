import { WRIST_HEIGHT } from '../../motion/hand';
import type { Foot, Hand, Pose, Step } from '../../motion/types';
import { defineMove } from '../define';

const STEP_SECONDS = 0.6;

/** Opposite limbs move together; each pair is given by how far forward it is. */
function crawling(first: number, second: number, lifted?: 'first' | 'second'): Pose {
  const [firstLift, secondLift] = [lifted === 'first' ? 0.05 : 0, lifted === 'second' ? 0.05 : 0];
  const foot = (z: number, lift: number): Foot => ({
    at: [0.11, lift / 2, z - 0.55],
    heel: 70,
    knee: [0.1, -1, 1],
  });
  const hand = (z: number, lift: number): Hand => ({
    at: [0.18, WRIST_HEIGHT + lift, z + 0.34],
    palm: 'down',
    fingers: 'front',
    elbow: [0.45, 0, -1],
    curl: 0,
  });
  return {
    at: [0, 0.53, (first + second) / 2 - 0.14],
    pelvis: { pitch: 89 },
    head: { neck: -8 },
    footL: foot(first, firstLift),
    handR: hand(first, firstLift),
    footR: foot(second, secondLift),
    handL: hand(second, secondLift),
  };
}

const step = <Name extends string>(through: Name, to: Name): Step<Name>[] => [
  { to: through, seconds: STEP_SECONDS / 2, pass: true },
  { to, seconds: STEP_SECONDS / 2, pass: true },
];

export const move = defineMove({
  cues: ['Knees low, back flat', 'Opposite hand and foot', 'Take small steps'],
  instructions: [
    'From all fours, tuck your toes and lift your knees just off the mat.',
    'Step one hand and the opposite foot forward together.',
    'Crawl three small steps forward, then three back.',
    'Keep your hips level with your shoulders.',
  ],
  camera: { yaw: 74, pitch: 11 },
  still: 'one',
  keysBothSides: true,
  poses: {
    start: crawling(-0.2, -0.1),
    toOne: crawling(-0.1, -0.1, 'first'),
    one: crawling(0, -0.1),
    toTwo: crawling(0, 0, 'second'),
    two: crawling(0, 0.1),
    toThree: crawling(0.1, 0.1, 'first'),
    three: crawling(0.2, 0.1),
  },
  steps: [
    ...step('toOne', 'one'),
    ...step('toTwo', 'two'),
    ...step('toThree', 'three'),
    ...step('toThree', 'two'),
    ...step('toTwo', 'one'),
    ...step('toOne', 'start'),
  ],
});
