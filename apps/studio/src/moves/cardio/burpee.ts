import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { BURPEE, burpeeFoot } from '../shared/burpee';
import { PLANK, TOES_TUCKED } from '../shared/plank';

export const move = defineMove({
  cues: ['Hands under your shoulders', 'Firm middle in the plank', 'Land with soft knees'],
  instructions: [
    'Squat and place your hands on the floor in front of you.',
    'Jump your feet back to a plank, without letting your hips sag.',
    'Jump your feet back in behind your hands.',
    'Jump straight up, reaching overhead, and land softly.',
  ],
  camera: { yaw: 70, pitch: 8 },
  still: 'jump',
  poses: {
    ready: {
      ...BURPEE.lowering,
      at: [0, 0.76, -0.04],
      pelvis: { pitch: 26 },
      spine: {},
      feet: burpeeFoot(0),
    },
    crouch: BURPEE.crouch,
    kick: {
      ...PLANK,
      at: [0, 0.66, 0.04],
      pelvis: { pitch: 96 },
      spine: { bend: 14 },
      feet: { at: [0.14, 0.14, -0.46], turn: 6, heel: 72 },
    },
    plank: { ...PLANK, at: [0, 0.45, 0.062], pelvis: { pitch: 78 }, feet: TOES_TUCKED },
    loading: BURPEE.lowering,
    toes: { at: [0, 0.93, 0.09], pelvis: { pitch: 5 }, head: {}, feet: burpeeFoot(28), hands: reaching(115) },
    jump: { at: [0, 1.1, 0.1], pelvis: {}, head: {}, feet: burpeeFoot(38, 0.14), hands: reaching(165) },
  },
  steps: [
    { to: 'crouch', seconds: 0.55, hold: 0.05 },
    { to: 'kick', seconds: 0.3, pass: true },
    { to: 'plank', seconds: 0.36, hold: 0.3 },
    { to: 'kick', seconds: 0.36, pass: true },
    { to: 'crouch', seconds: 0.3, hold: 0.05 },
    { to: 'loading', seconds: 0.35, pass: true },
    { to: 'toes', seconds: 0.26, pass: true },
    { to: 'jump', seconds: 0.2 },
    { to: 'toes', seconds: 0.2, pass: true },
    { to: 'ready', seconds: 0.28, pass: true },
  ],
});
