import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';

export const move = defineMove({
  cues: ['Sit tall', 'Keep your elbow soft', 'Breathe out as you punch'],
  instructions: [
    'Sit tall with your feet flat and your fists by your chin.',
    'Punch one arm forward at shoulder height without locking the elbow.',
    'Draw it straight back and punch with the other arm.',
    'Let your chest turn a little with each punch.',
  ],
  camera: { yaw: 50, pitch: 7 },
  chair: CHAIR,
  poses: {
    guard: { ...SEATED, hands: { upperArm: [0.12, -1, 0.5], forearm: [-0.25, 1, 0.45], curl: 1 } },
    punch: {
      pelvis: { pitch: 3 },
      spine: { twist: 16 },
      head: { turn: -16 },
      handR: { aim: [-0.1, 0, 1], bend: 16, elbow: [0.8, -1, 0], palm: 'down', curl: 1 },
    },
  },
  steps: [
    { to: 'punch', seconds: 0.36, hold: 0.04 },
    { to: 'guard', seconds: 0.4 },
  ],
});
