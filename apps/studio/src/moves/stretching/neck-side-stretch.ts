import { defineMove } from '../define';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Ear towards your shoulder', 'Both shoulders stay down', 'Do not pull on your head'],
  instructions: [
    'Stand tall with your arms by your sides.',
    'Let one ear sink towards that shoulder, face still forward.',
    'Reach the opposite hand gently towards the floor.',
    'Breathe slowly, and lift your head with care to finish.',
  ],
  camera: { yaw: 6, pitch: 3, closeUp: true },
  poses: {
    tall: STANDING,
    tilted: {
      head: { tilt: 33 },
      handL: {
        aim: [0.36, -1, 0],
        bend: 6,
        elbow: [0.3, 0, -1],
        palm: [-1, 0, 0.5],
        curl: 0.05,
        shoulder: { shrug: -5 },
      },
    },
  },
  steps: [{ to: 'tilted', seconds: 1.8 }],
});
