import { mirrorPose } from '../../motion/mirror';
import { defineMove } from '../define';
import { WEIGHT_AT_SIDE } from '../shared/arms';
import { ON_HIPS } from '../shared/hands';
import { foot, kneeLifted, STANDING } from '../shared/standing';
import { beat } from '../shared/tempo';

export const move = defineMove({
  cues: ['Stand tall, do not lean', 'Keep your shoulders level', 'Slow, steady steps'],
  instructions: [
    'Hold one dumbbell by your side, with the other hand on your hip.',
    'March slowly, lifting each knee towards hip height.',
    'Stay upright and do not let the weight pull you sideways.',
  ],
  camera: { yaw: 36, pitch: 7 },
  dumbbells: 'L',
  still: 'farKnee',
  poses: {
    stand: { ...STANDING, feet: foot(0.085), handL: WEIGHT_AT_SIDE, handR: ON_HIPS },
    nearKnee: kneeLifted(80, 0.06),
    farKnee: mirrorPose(kneeLifted(80, 0.06)),
  },
  steps: [...beat('stand', 'nearKnee', 1.3), ...beat('stand', 'farKnee', 1.3)],
});
