/** Lying face down, with her head towards the front. */
import type { Hand, Pose } from '../../motion/types';

export const FACE_DOWN = {
  at: [0, 0, 0.1],
  rests: ['hips', 'chest'],
  pelvis: { pitch: 88 },
  spine: { bend: -4 },
  feet: { flex: 0, spread: 2, bend: 2, point: 62, rests: true },
} satisfies Pose;

/** Her chest just off the mat and her eyes down, with room for her arms overhead. */
export const CHEST_HOVERING = {
  ...FACE_DOWN,
  at: [0, 0, 0],
  rests: ['hips'],
  pelvis: { pitch: 87 },
  spine: { bend: -14 },
  head: { neck: 2, chin: 5 },
} satisfies Pose;

export const ARMS_HOVERING_AHEAD = {
  aim: [0.3, 0.08, 1],
  bend: 10,
  elbow: 'out',
  palm: 'down',
  curl: 0.05,
} satisfies Hand;

export const COBRA = {
  rests: ['hips'],
  pelvis: { pitch: 78 },
  spine: { bend: -38 },
  head: { neck: -15, chin: -10 },
  shoulders: { forward: -6 },
} satisfies Pose;
