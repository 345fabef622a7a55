import { defineMove } from '../define';
import { upwardSalute } from '../shared/mountain';
import { FROM_THE_FRONT, STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Breathe in as you reach', 'Breathe out as you lower', 'Keep your ribs soft'],
  instructions: [
    'Stand tall with your arms by your sides.',
    'Breathe in and sweep your arms out and up, palms facing each other.',
    'Lift your gaze a little without arching your lower back.',
    'Breathe out and float your arms back down.',
  ],
  ...FROM_THE_FRONT,
  ...upwardSalute(STANDING),
});
