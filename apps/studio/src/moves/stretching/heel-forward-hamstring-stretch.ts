import type { Foot } from '../../motion/types';
import { defineMove } from '../define';
import { palmOnThigh } from '../shared/hands';

const heelAhead = (toesUp: number): Foot => ({ at: [0.1, 0, 0.37], heel: -toesUp, turn: 3, straight: true });

export const move = defineMove({
  cues: ['Hips go back', 'Keep your back long', 'Toes point up'],
  instructions: [
    'Put one heel a short step in front of you with the toes up.',
    'Bend your other knee and send your hips back.',
    'Rest your hands on your thighs and tip forward with a long back.',
    'Stop when you feel a gentle pull behind the straight leg.',
  ],
  camera: { yaw: 70, pitch: 6 },
  poses: {
    tall: {
      at: [-0.03, 0.87, -0.05],
      pelvis: { pitch: 8 },
      footL: heelAhead(18),
      footR: { at: [0.1, 0, 0.03], turn: 8 },
      hands: palmOnThigh(0.2),
    },
    hinged: {
      at: [-0.03, 0.8, -0.21],
      pelvis: { pitch: 48 },
      spine: { bend: -3 },
      head: { neck: -7 },
      footL: heelAhead(34),
      hands: palmOnThigh(0.62),
    },
  },
  steps: [{ to: 'hinged', seconds: 2 }],
});
