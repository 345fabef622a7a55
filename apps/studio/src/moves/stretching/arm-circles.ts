import { defineMove } from '../define';
import { circling } from '../shared/circling';
import { STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Reach out long', 'Shoulders stay down', 'Keep the circles smooth'],
  instructions: [
    'Stand tall and reach your arms out at shoulder height.',
    'Draw smooth circles with your hands.',
    'Keep your ribs still and your neck relaxed.',
  ],
  camera: { yaw: 30, pitch: 6 },
  mat: 'sideways',
  ...circling(1.4, (cos, sin) => ({
    ...STANDING,
    hands: { aim: [1, 0.3 * sin - 0.05, 0.3 * cos + 0.12], elbow: 'back', palm: 'down', curl: 0.08 },
  })),
});
