import { KNEE_HEIGHT } from '../../motion/leg';
import type { Pose } from '../../motion/types';
import { defineMove } from '../define';
import { pressingHands } from '../shared/plank';

const { bent } = pressingHands(0.42);

/** Thighs and trunk tip together, so that her hips stay in line. */
const leaning = (pitch: number): Pose => ({ pelvis: { pitch: pitch + 1 }, sitBack: 1 - pitch });

export const move = defineMove({
  cues: ['One line, head to knees', 'Elbows angle back', 'Lead with your chest'],
  instructions: [
    'Kneel with your hands a little wider than your shoulders.',
    'Walk your knees back until you make a straight line from head to knees.',
    'Bend your elbows and lower your chest towards the mat.',
    'Breathe out and press back up, keeping your hips in line.',
  ],
  camera: { yaw: 70, pitch: 12 },
  anchor: 'knees',
  still: 'high',
  poses: {
    high: { ...leaning(55.4), at: [0, KNEE_HEIGHT, -0.28], feet: { kneel: [0.085, -0.28] }, hands: bent },
    low: leaning(76),
  },
  steps: [
    { to: 'low', seconds: 1.4, hold: 0.15 },
    { to: 'high', seconds: 1.1, hold: 0.35 },
  ],
});
