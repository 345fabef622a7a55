import { defineRest } from '../define';
import { ON_HIPS } from '../shared/hands';

export const move = defineRest({
  camera: { yaw: 16, pitch: 7 },
  mat: 'sideways',
  pose: { at: [0, 0.908, 0.01], feet: { at: [0.15, 0, 0.11], turn: 10 }, hands: ON_HIPS },
});
