import { defineMove } from '../define';
import { sideways } from '../shared/arms';
import { foot, FROM_THE_FRONT } from '../shared/standing';

const apart = (out: number, heel: number, lift = 0) => foot(out, { heel, lift, turn: out * 52 });

export const move = defineMove({
  cues: ['Land with soft knees', 'Reach wide and high', 'Knees follow your toes'],
  instructions: [
    'Stand with your feet together and your arms by your sides.',
    'Jump your feet wide as your arms sweep overhead.',
    'Jump back in as your arms lower, landing softly each time.',
  ],
  ...FROM_THE_FRONT,
  still: 'wideToes',
  poses: {
    closed: { at: [0, 0.88, 0], pelvis: { pitch: 3 }, feet: apart(0.08, 2), hands: sideways(12) },
    narrowToes: { at: [0, 0.948, 0.02], feet: apart(0.08, 24), hands: sideways(36) },
    air: { at: [0, 0.998, 0.025], feet: apart(0.23, 30, 0.065), hands: sideways(92) },
    wideToes: { at: [0, 0.9, 0.02], feet: apart(0.38, 24), hands: sideways(150) },
    open: { at: [0, 0.835, 0], feet: apart(0.38, 2), hands: sideways(175) },
  },
  steps: [
    { to: 'narrowToes', seconds: 0.13, pass: true },
    { to: 'air', seconds: 0.13, pass: true },
    { to: 'wideToes', seconds: 0.145, pass: true },
    { to: 'open', seconds: 0.13 },
    { to: 'wideToes', seconds: 0.13, pass: true },
    { to: 'air', seconds: 0.145, pass: true },
    { to: 'narrowToes', seconds: 0.13, pass: true },
    { to: 'closed', seconds: 0.13 },
  ],
});
