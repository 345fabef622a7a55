import { defineMove } from '../define';
import { BRIDGE_DOWN, BRIDGE_UP } from '../shared/supine';

export const move = defineMove({
  cues: ['Lift your chest', 'Knees over your ankles', 'Look straight up'],
  instructions: [
    'Lie on your back with your knees bent and your heels near your hips.',
    'Press your feet and arms into the mat and lift your hips.',
    'Let your chest rise towards your chin, with your weight on your shoulders.',
    'Keep your head still and breathe evenly, then roll down slowly.',
  ],
  camera: { yaw: 82, pitch: 13 },
  anchor: 'shoulders',
  poses: {
    down: { ...BRIDGE_DOWN, feet: { at: [0.11, 0, 0.5], knee: [0, 1, 0.5] } },
    bridge: { ...BRIDGE_UP, pelvis: { pitch: -113 }, spine: { bend: -15 }, head: { chin: 2 } },
  },
  steps: [{ to: 'bridge', seconds: 2.2 }],
});
