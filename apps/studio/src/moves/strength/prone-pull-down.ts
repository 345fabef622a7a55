import { defineMove } from '../define';
import { ARMS_HOVERING_AHEAD, CHEST_HOVERING } from '../shared/prone';

export const move = defineMove({
  cues: ['Pull elbows to your ribs', 'Eyes on the mat', 'Feet stay down'],
  instructions: [
    'Lie on your front with your arms stretched overhead.',
    'Lift your chest and arms a little, looking at the mat.',
    'Pull your elbows down to your sides and squeeze your shoulder blades.',
    'Reach forward again without letting your hands drop.',
  ],
  camera: { yaw: 62, pitch: 29 },
  poses: {
    long: { ...CHEST_HOVERING, hands: ARMS_HOVERING_AHEAD },
    pulled: {
      spine: { bend: -20 },
      shoulders: { forward: -9 },
      hands: { upperArm: [0.7, 0.05, -0.75], forearm: [0.35, 0.08, 1], palm: 'down', curl: 0.5 },
    },
  },
  steps: [
    { to: 'pulled', seconds: 1.2, hold: 0.4 },
    { to: 'long', seconds: 1.25, hold: 0.15 },
  ],
});
