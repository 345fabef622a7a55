import { raised } from '../../motion/direction';
import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { foot, hinged } from '../shared/standing';

const open = { axes: 'chest', curl: 0.12 } as const;

export const move = defineMove({
  cues: ['Make a Y, a T, then a W', 'Keep your back long', 'Lead with your thumbs'],
  instructions: [
    'Tip forward from your hips with soft knees and let your arms hang.',
    'Lift them ahead of you in a Y, then lower them.',
    'Lift them out wide in a T, then lower them.',
    'Bend your elbows and draw them back in a W. That is one rep.',
  ],
  camera: { yaw: 36, pitch: 14 },
  poses: {
    hang: { ...hinged(48), feet: foot(0.14), hands: reaching(8) },
    y: { hands: { ...open, aim: raised(146, 6), elbow: [1, -0.5, 0.2], palm: [-1, 0.6, 0.4] } },
    t: {
      shoulders: { forward: -8 },
      hands: { ...open, aim: raised(90, 0), elbow: [0, -0.8, -0.7], palm: [0, 0.7, 1] },
    },
    w: {
      shoulders: { forward: -13 },
      hands: { ...open, upperArm: [0.75, -0.75, -0.15], forearm: [0.6, 1, 0.15], palm: [-0.4, 0, 1] },
    },
  },
  steps: (['y', 't', 'w'] as const).flatMap((letter) => [
    { to: letter, seconds: 0.85, hold: 0.25 },
    { to: 'hang' as const, seconds: 0.9 },
  ]),
});
