import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Head and hips stay down', 'Knee soft, not locked', 'Draw the leg in gently'],
  instructions: [
    'Lie on your back with your knees bent and loop the band round the arch of one foot.',
    'Hold an end in each hand and reach that foot towards the ceiling.',
    'Draw the leg towards you until you feel a gentle pull behind the thigh.',
    'Keep your head, shoulders and hips on the mat.',
  ],
  camera: { yaw: 76, pitch: 12 },
  band: 'footL',
  poses: {
    bent: {
      at: [0, 0.1, 0.1],
      rests: ['hips', 'chest', 'head'],
      pelvis: { pitch: -90 },
      footR: { at: [0.11, 0, 0.7], knee: 'up' },
      footL: { flex: 88, bend: 55, point: 0 },
      hands: { upperArm: [0.2, 1, 0.8], forearm: [0, 1, 0.45], curl: 1 },
    },
    long: {
      footL: { flex: 82, bend: 8, point: -3 },
      hands: { upperArm: [0.4, 0.35, 1], forearm: [-0.3, 1, -0.05], curl: 1 },
    },
  },
  steps: [{ to: 'long', seconds: 2.2 }],
});
