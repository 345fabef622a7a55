import { defineMove } from '../define';
import { COBRA, FACE_DOWN } from '../shared/prone';

export const move = defineMove({
  cues: ['Elbows hug your sides', 'Hips stay on the mat', 'Shoulders away from ears'],
  instructions: [
    'Lie on your front with your hands under your shoulders.',
    'Press the tops of your feet into the mat.',
    'Breathe in and lift your chest, using your back more than your arms.',
    'Keep your elbows bent and close, and rise only as far as is comfortable.',
  ],
  camera: { yaw: 72, pitch: 12 },
  poses: {
    low: { ...FACE_DOWN, hands: { floor: [0.22, 0.48], elbow: [0.2, 0.5, -1] } },
    cobra: COBRA,
  },
  steps: [{ to: 'cobra', seconds: 2.2 }],
});
