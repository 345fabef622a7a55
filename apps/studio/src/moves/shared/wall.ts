/** Standing at the wall: facing it, side on to it or with her back to it. */
import type { WallPlace } from '../../model/kit';
import { WRIST_HEIGHT } from '../../motion/hand';
import { ARM } from '../../motion/ik';
import type { Hand, Pose } from '../../motion/types';
import { ON_HIPS } from './hands';

export const WALL_AHEAD: WallPlace = { side: 'front', distance: 0.45 };
export const WALL_BESIDE: WallPlace = { side: 'right', distance: 0.61 };
export const WALL_BEHIND: WallPlace = { side: 'back', distance: 0.3 };

/** Just behind her shoulder, where both her profile and the face of the wall ahead show. */
export const ALONG_THE_WALL = { yaw: 102, pitch: 5 };

export const palmsOnWall = (height: number, apart = 0.19): Hand => ({
  at: [apart, height, WALL_AHEAD.distance - WRIST_HEIGHT],
  palm: 'front',
  fingers: 'up',
  elbow: [0.5, -1, 0],
  curl: 0,
});

export const forearmsOnWall = (height: number): Hand => ({
  elbowAt: [0.17, height, WALL_AHEAD.distance - ARM.jointHeight],
  forearm: [-0.08, 1, 0.035],
  palm: 'front',
  fingers: [-0.08, 1, 0],
});

/** Side on, with one hand steadying her and the other on her hip. */
export const BESIDE_WALL = {
  at: [0, 0.91, 0],
  feet: { at: [0.09, 0, 0.11], turn: 5 },
  handL: ON_HIPS,
  handR: {
    at: [WALL_BESIDE.distance - WRIST_HEIGHT, 1.27, 0.1],
    palm: 'out',
    fingers: 'up',
    elbow: [0, -1, -0.75],
    curl: 0,
  },
} satisfies Pose;

/** Her weight over the foot nearer the wall. */
export const ON_INSIDE_LEG = { at: [-0.06, 0.908, 0.005] } satisfies Pose;

/** Her bun would meet the wall before her shoulders did. */
export const HEAD_CLEAR_OF_WALL = { neck: 15, chin: -3 };
