import { defineMove } from '../define';
import { forearmDown } from '../shared/floor-hands';
import { PLANK_KNEE, PLANK_LEG } from '../shared/plank';

export const move = defineMove({
  cues: ['One line, head to heels', 'Push the mat away', 'Keep breathing'],
  instructions: [
    'Rest on your forearms and knees, with your elbows under your shoulders.',
    'Tuck your toes, brace your middle and lift your knees.',
    'Hold a straight line from head to heels, breathing steadily.',
    'Lower your knees whenever your back starts to sag.',
  ],
  camera: { yaw: 76, pitch: 10 },
  poses: {
    kneeling: {
      at: [0, 0.235, 0.065],
      pelvis: { pitch: 80.5 },
      feet: PLANK_KNEE,
      hands: forearmDown([0.15, 0.56], [-0.15, 1]),
    },
    plank: { at: [0, 0.275, 0.115], pelvis: { pitch: 85.5 }, head: { neck: -4 }, feet: PLANK_LEG },
  },
  steps: [{ to: 'plank', seconds: 1.5 }],
});
