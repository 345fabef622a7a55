import { defineMove } from '../define';
import { CHAIR, PERCHED } from '../shared/chair';

export const move = defineMove({
  cues: ['Sit tall', 'Elbows brush your ribs', 'Squeeze your shoulder blades'],
  instructions: [
    'Sit near the front of a chair with your heels down and the band round the arches of both feet.',
    'Hold an end in each hand with your arms long.',
    'Pull your elbows back past your ribs and squeeze your shoulder blades together.',
    'Let your arms lengthen slowly without slumping.',
  ],
  camera: { yaw: 62, pitch: 8 },
  chair: CHAIR,
  band: 'feet',
  poses: {
    long: {
      ...PERCHED,
      pelvis: { pitch: 3 },
      feet: { at: [0.08, 0, 0.98], heel: -32, knee: 'up' },
      shoulders: { forward: 4 },
      hands: { upperArm: [0.05, -1, 1], forearm: [-0.02, -0.65, 1], curl: 1 },
    },
    pulled: {
      pelvis: { pitch: 0 },
      spine: { upper: -4 },
      head: { chin: 4 },
      shoulders: { forward: -10 },
      hands: { upperArm: [0.24, -1, -0.55], forearm: [-0.05, -0.1, 1], curl: 1 },
    },
  },
  steps: [
    { to: 'pulled', seconds: 1.1, hold: 0.35 },
    { to: 'long', seconds: 1.4, hold: 0.15 },
  ],
});
