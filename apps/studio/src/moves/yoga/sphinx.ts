import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { forearmDown } from '../shared/floor-hands';
import { CHEST_HOVERING } from '../shared/prone';

const LIFTED = { pelvis: { pitch: 82 }, spine: { bend: -38 } } satisfies Pose;

export const move = defineMove({
  cues: ['Elbows under shoulders', 'Draw your chest forward', 'Keep your neck long'],
  instructions: [
    'Lie on your front with your legs long and your forearms on the mat.',
    'Bring your elbows under your shoulders and lift your chest.',
    'Keep your hips down and your shoulders away from your ears.',
    'Breathe evenly. Slide your elbows forward if your lower back pinches.',
  ],
  camera: { yaw: 70, pitch: 12 },
  poses: {
    low: {
      ...CHEST_HOVERING,
      at: [0, 0, 0.04],
      hands: { floor: [0.15, 0.67], turn: -35, elbow: [1, -1.2, -0.6] },
    },
    rising: {
      ...LIFTED,
      head: { neck: -6 },
      hands: { floor: [0.15, 0.67], turn: -12, elbow: [0.6, -1, -0.9] },
    },
    sphinx: { ...LIFTED, head: { neck: -16, chin: -10 }, hands: forearmDown([0.15, 0.425]) },
  },
  steps: [
    { to: 'rising', seconds: 1.3, pass: true },
    { to: 'sphinx', seconds: 0.8 },
  ],
});
