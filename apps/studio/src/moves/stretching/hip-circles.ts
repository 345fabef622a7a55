import { defineMove } from '../define';
import { circling } from '../shared/circling';
import { ON_HIPS } from '../shared/hands';
import { SQUAT_STANCE } from '../shared/standing';

const { poses, steps } = circling(2.6, (cos, sin) => ({
  at: [0.115 * sin, 0.878, 0.09 * cos - 0.01],
  pelvis: { pitch: 4 - 12 * cos, roll: 8 * sin },
  spine: { side: 5 * sin },
  head: { neck: 8 * cos - 3, tilt: -10 * sin },
  feet: SQUAT_STANCE,
  hands: ON_HIPS,
}));

export const move = defineMove({
  cues: ['Draw a slow, wide circle', 'Knees stay soft', 'Keep your head still'],
  instructions: [
    'Stand with your feet a little wider than your hips and your hands on your hips.',
    'Move your hips forward, to the side, back and round in a smooth circle.',
    'Keep your shoulders over your feet.',
    'Circle the other way.',
  ],
  camera: { yaw: 28, pitch: 8 },
  mat: 'sideways',
  still: 'eighth2',
  poses,
  // She slows to a stop at the front, where the circle changes direction.
  steps: [{ ...steps[0], seconds: 0.5 }, ...steps.slice(1, -1), { to: 'eighth0', seconds: 0.5 }],
});
