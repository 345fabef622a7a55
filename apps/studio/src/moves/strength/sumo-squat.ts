import { defineMove } from '../define';
import { PRAYER } from '../shared/hands';
import { foot } from '../shared/standing';
import { lowerThenLift } from '../shared/tempo';

export const move = defineMove({
  cues: ['Knees out over your toes', 'Chest tall, hips down', 'Squeeze your seat to rise'],
  instructions: [
    'Stand with your feet wide and your toes turned out.',
    'Bend your knees in line with your toes and lower your hips, keeping your chest tall.',
    'Press through your heels to stand.',
  ],
  camera: { yaw: 20, pitch: 8 },
  mat: 'sideways',
  poses: {
    stand: { at: [0, 0.868, 0.02], feet: foot(0.41, { turn: 40 }), hands: PRAYER },
    halfway: { at: [0, 0.73, -0.06], pelvis: { pitch: 13 }, head: { chin: -8 } },
    low: { at: [0, 0.56, -0.12], pelvis: { pitch: 22 }, head: { neck: -6, chin: -10 } },
  },
  steps: lowerThenLift('stand', 'halfway', 'low'),
});
