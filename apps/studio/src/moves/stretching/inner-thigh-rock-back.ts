import { defineMove } from '../define';
import { ALL_FOURS } from '../shared/all-fours';

export const move = defineMove({
  cues: ['Keep your back long', 'Rock back slowly', 'Side leg stays straight'],
  instructions: [
    'From all fours, stretch one leg straight out to the side with the foot on the floor.',
    'Keep your back long and ease your hips back towards your heel.',
    'Stop at a gentle stretch along your inner thigh.',
    'Rock forward again.',
  ],
  camera: { yaw: 40, pitch: 22 },
  anchor: 'knees',
  poses: {
    forward: {
      ...ALL_FOURS,
      pelvis: { pitch: 81.5 },
      footL: { at: [0.856, 0, -0.01], roll: -34, knee: 'front' },
      hands: { floor: [0.18, 0.43], elbow: [0.6, -0.4, -1] },
    },
    back: { sitBack: 48, pelvis: { pitch: 82 }, spine: { bend: 6 } },
  },
  steps: [
    { to: 'back', seconds: 1.7, hold: 0.6 },
    { to: 'forward', seconds: 1.5, hold: 0.2 },
  ],
});
