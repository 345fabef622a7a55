import { defineMove } from '../define';
import { onFingertips, straightArm } from '../shared/floor-hands';
import { TOES_TUCKED } from '../shared/plank';

const BACK_LEG = { ...TOES_TUCKED, heel: 63 };

export const move = defineMove({
  cues: ['Turn to your front knee', 'Back leg long and strong', 'Eyes follow your hand'],
  instructions: [
    'From a plank, step one foot forward between your hands.',
    'Keep your back leg long and press into the hand on that side.',
    'Turn your chest towards your front knee and reach your other arm to the ceiling.',
    'Bring the hand back down. Lower your back knee if you need to.',
  ],
  camera: { yaw: 68, pitch: 10 },
  poses: {
    lunge: {
      at: [0, 0.45, 0.025],
      pelvis: { pitch: 62 },
      spine: { bend: 24, twist: 14 },
      head: { neck: -10 },
      footL: { at: [0.12, 0, 0.53], turn: 3 },
      footR: BACK_LEG,
      handL: { ...onFingertips([0.29, 0.46]), elbow: [1, 0, -0.6] },
      handR: straightArm([0.13, 0.46]),
    },
    lifting: {
      pelvis: { pitch: 62, twist: 6 },
      spine: { bend: 13, twist: 28 },
      head: { turn: 18 },
      handL: { upperArm: [1, 0.25, 0], forearm: [0, -1, 0.45], curl: 0.1 },
    },
    open: {
      pelvis: { pitch: 60, twist: 16 },
      spine: { twist: 48 },
      head: { turn: 45 },
      handL: { aim: [0.15, 1, 0], elbow: [-1, 0, -0.6], palm: 'out', curl: 0.05 },
    },
  },
  steps: [
    { to: 'lifting', seconds: 0.9, pass: true },
    { to: 'open', seconds: 1, hold: 0.9 },
    { to: 'lifting', seconds: 0.9, pass: true },
    { to: 'lunge', seconds: 0.9, hold: 0.4 },
  ],
});
