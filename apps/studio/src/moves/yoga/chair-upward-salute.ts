import { defineMove } from '../define';
import { CHAIR, SEATED } from '../shared/chair';
import { upwardSalute } from '../shared/mountain';

export const move = defineMove({
  cues: ['Breathe in as you reach', 'Breathe out as you lower', 'Keep your ribs soft'],
  instructions: [
    'Sit tall with your feet flat and your arms by your sides.',
    'Breathe in and sweep your arms out and up, palms facing each other.',
    'Lift your gaze a little if your neck is comfortable.',
    'Breathe out and float your arms back down.',
  ],
  camera: { yaw: 26, pitch: 6 },
  chair: CHAIR,
  ...upwardSalute(SEATED),
});
