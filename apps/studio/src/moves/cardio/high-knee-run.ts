import { defineMove } from '../define';
import { running } from '../shared/running';
import { FROM_THE_CORNER } from '../shared/standing';

export const move = defineMove({
  cues: ['Knees up to hip height', 'Stay tall, drive your arms', 'Land softly'],
  instructions: [
    'Start with an easy jog on the spot.',
    'Drive each knee up towards hip height without leaning back.',
    'Pump your arms and land on the balls of your feet.',
  ],
  ...FROM_THE_CORNER,
  ...running({ seconds: 0.35, flex: 92, bend: 104, armSwing: 44, lean: 1 }),
});
