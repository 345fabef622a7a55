import type { Foot, Pose, Spot } from '../../motion/types';
import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { palmDown, straightArm } from '../shared/floor-hands';
import { PRAYER } from '../shared/hands';
import { KNEE_PASSING, LONG_DOG, PLANK, PLANK_KNEE, TOES_TUCKED, UNDER_SHOULDERS } from '../shared/plank';
import { COBRA, FACE_DOWN } from '../shared/prone';

const AT_FRONT: Foot = { at: [0.085, 0, 0.5] };
const HANDS: Spot = [0.235, UNDER_SHOULDERS];
const PRESSING = { hands: straightArm(HANDS) };
const LYING: Pose = {
  ...FACE_DOWN,
  at: [0, 0, 0.106],
  feet: { ...PLANK_KNEE, heel: 160 },
  hands: { floor: HANDS, elbow: [0.25, 0.3, -1] },
};

export const move = defineMove({
  cues: ['One breath, one movement', 'Breathe in to lift', 'Breathe out to fold'],
  instructions: [
    'Breathe in and reach up, then breathe out and fold forward with soft knees.',
    'Step one foot back to a lunge, then the other to a plank.',
    'Lower your knees and chest, and breathe in to a low cobra.',
    'Breathe out and lift your hips to downward dog.',
    'Step forward one foot at a time, rise to reach up, and bring your hands to your chest.',
  ],
  camera: { yaw: 78, pitch: 8 },
  keysBothSides: true,
  still: 'lunge',
  poses: {
    prayer: { at: [0, 0.91, 0.4], feet: AT_FRONT, hands: PRAYER },
    opening: { hands: { upperArm: [0.25, 0, 1], forearm: [-0.3, 1, 0.2], curl: 0.05 } },
    reach: { spine: { bend: -8 }, head: { neck: -6, chin: -8 }, hands: reaching(170) },
    diving: {
      at: [0, 0.885, 0.25],
      pelvis: { pitch: 68 },
      spine: { bend: 10 },
      hands: { ...reaching(30), bend: 30 },
    },
    fold: {
      at: [0, 0.87, 0.27],
      pelvis: { pitch: 115 },
      spine: { bend: 42 },
      head: { neck: 6 },
      hands: palmDown(HANDS),
    },
    leaving: {
      at: [0, 0.71, 0.13],
      pelvis: { pitch: 94 },
      spine: { bend: 34 },
      footL: { at: [0.085, 0.1, -0.25], heel: 60 },
      hands: palmDown(HANDS),
    },
    lunge: {
      at: [0, 0.45, 0.03],
      pelvis: { pitch: 54 },
      spine: { bend: 24 },
      head: { neck: -14, chin: -8 },
      footL: { ...TOES_TUCKED, heel: 68 },
      hands: {
        at: [HANDS[0], 0.11, HANDS[1]],
        fingers: [0, -0.55, 1],
        palm: 'down',
        elbow: [0.45, 0, -1],
        curl: 0.06,
      },
    },
    passing: { ...KNEE_PASSING, at: [0, 0.63, -0.06], pelvis: { pitch: 93 }, hands: palmDown(HANDS) },
    plank: { ...PLANK, ...PRESSING },
    kneesDown: { at: [0, 0.3, 0.02], pelvis: { pitch: 62 }, feet: PLANK_KNEE, hands: palmDown(HANDS) },
    lying: LYING,
    cobra: { ...LYING, ...COBRA },
    allFours: { at: [0, 0.42, -0.12], pelvis: { pitch: 80 }, feet: PLANK_KNEE, hands: palmDown(HANDS) },
    hipsRising: {
      at: [0, 0.57, -0.16],
      pelvis: { pitch: 107 },
      feet: { ...TOES_TUCKED, heel: 52 },
      hands: palmDown(HANDS),
    },
    dog: { ...LONG_DOG, ...PRESSING },
  },
  steps: [
    { to: 'opening', seconds: 0.7, pass: true },
    { to: 'reach', seconds: 0.7, hold: 0.2 },
    { to: 'diving', seconds: 1, pass: true },
    { to: 'fold', seconds: 1, hold: 0.3 },
    { to: 'leaving', seconds: 0.7, pass: true },
    { to: 'lunge', seconds: 0.8, hold: 0.5 },
    { to: 'passing', mirrored: true, seconds: 0.7, pass: true },
    { to: 'plank', seconds: 0.7, hold: 0.4 },
    { to: 'kneesDown', seconds: 0.7 },
    { to: 'lying', seconds: 1.3 },
    { to: 'cobra', seconds: 1.3, hold: 0.5 },
    { to: 'allFours', seconds: 1.1, pass: true },
    { to: 'hipsRising', seconds: 0.5, pass: true },
    { to: 'dog', seconds: 0.6, hold: 1.3 },
    { to: 'passing', seconds: 0.7, pass: true },
    { to: 'lunge', mirrored: true, seconds: 0.8, hold: 0.5 },
    { to: 'leaving', mirrored: true, seconds: 0.7, pass: true },
    { to: 'fold', seconds: 0.7, hold: 0.3 },
    { to: 'diving', seconds: 1, pass: true },
    { to: 'reach', seconds: 1, hold: 0.2 },
    { to: 'opening', seconds: 0.65, pass: true },
    { to: 'prayer', seconds: 0.65, hold: 0.3 },
  ],
});
