import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Breathe out as you tuck', 'Keep your chest still', 'Small and smooth'],
  instructions: [
    'Stand with soft knees and your hands on your hips.',
    'Breathe out and tuck your tailbone under to lengthen your lower back.',
    'Breathe in and tip your pelvis gently the other way.',
    'Keep your chest and knees still.',
  ],
  camera: { yaw: 82, pitch: 5 },
  poses: {
    arched: {
      ...STANDING,
      at: [0, 0.892, -0.035],
      pelvis: { pitch: 14 },
      spine: { bend: -19 },
      head: { neck: 4 },
      hands: ON_HIPS,
    },
    tucked: { at: [0, 0.888, 0.035], pelvis: { pitch: -14 }, spine: { bend: 20 }, head: { neck: -5 } },
  },
  steps: [
    { to: 'tucked', seconds: 1.4, hold: 0.4 },
    { to: 'arched', seconds: 1.4, hold: 0.2 },
  ],
});
