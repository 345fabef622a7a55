import { defineMove } from '../define';
import { BOXING } from '../shared/boxing';
import { FROM_THE_CORNER } from '../shared/standing';

export const move = defineMove({
  cues: ['Fists back to your chin', 'Turn your hip as you punch', 'Keep your elbows soft'],
  instructions: [
    'Stand with one foot ahead, knees soft and fists by your chin.',
    'Punch straight out with your front hand and bring it back.',
    'Punch with your back hand, turning that hip and lifting the heel.',
    'Breathe out with each punch.',
  ],
  ...FROM_THE_CORNER,
  keysBothSides: true,
  poses: BOXING,
  steps: [
    { to: 'jab', seconds: 0.26 },
    { to: 'guard', seconds: 0.27, pass: true },
    { to: 'cross', seconds: 0.29, hold: 0.05 },
    { to: 'guard', seconds: 0.4, hold: 0.3 },
  ],
});
