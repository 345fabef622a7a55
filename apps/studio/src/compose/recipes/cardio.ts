import { cardio } from '../drafts/cardio';
import type { MoveTest } from '../drafts/choose';
import { LENGTHS, upTo, type Recipe } from '../recipe';

const strikes: MoveTest = (move) => move.pattern === 'punch' || move.pattern === 'kick';
const jumps: MoveTest = (move) => move.impact === 'high';

export const CARDIO_RECIPES: Recipe[] = [
  {
    id: 'boxing',
    category: 'cardio',
    lengths: upTo(40),
    spares: ['no_jumping', 'wrists'],
    favours: strikes,
    draft: cardio({ style: 'intervals', accents: strikes }),
    titles: ['Jab and Step', 'Punch and Move', 'Gloves Off', 'Light on Your Feet'],
    subjects: ['Shadow Boxing', 'Boxing Rounds', 'Cardio Boxing'],
    blurbs: [
      'Punches and footwork in short rounds, with nothing to hit and no jumping.',
      'Keep your guard up and your feet busy, then shake it out between rounds.',
    ],
    tags: ['boxing', 'intervals'],
  },
  {
    id: 'walk',
    category: 'cardio',
    lengths: LENGTHS,
    spares: ['no_jumping', 'knees', 'wrists', 'lower_back', 'low_bone_density'],
    favours: (move) => move.pattern === 'step',
    draft: cardio({ style: 'steady' }),
    titles: ['March and Reach', 'Rainy Day Walk', 'Walk and Lift', 'Stride at Home'],
    subjects: ['Indoor Walk', 'Living Room Walk', 'Walking Workout'],
    blurbs: [
      'A brisk walk without leaving the room, with a new step before the last gets dull.',
      'Marching steps at a pace you can keep, whatever the weather is doing.',
    ],
    tags: ['steady', 'walking', 'endurance'],
  },
  {
    id: 'steady',
    category: 'cardio',
    lengths: LENGTHS,
    spares: ['no_jumping'],
    favours: (move) => move.pattern === 'lateral',
    draft: cardio({ style: 'steady' }),
    titles: ['Step and Sway', 'Side to Side', 'Keep the Beat', 'Find Your Rhythm'],
    subjects: ['Aerobics', 'Stamina Builder', 'Cardio Groove'],
    blurbs: [
      'Classic aerobics at an even pace. You should be warm and still able to talk.',
      'One step runs into the next, to build the kind of stamina that lasts all day.',
    ],
    tags: ['steady', 'aerobics', 'endurance'],
  },
  {
    id: 'quiet',
    category: 'cardio',
    lengths: LENGTHS,
    copies: 2,
    spares: ['no_jumping'],
    draft: cardio({ style: 'intervals' }),
    titles: ['Quiet Cardio', 'Upstairs Cardio', 'Work and Recover', 'Feet on the Ground'],
    subjects: ['No-Jump Cardio', 'Cardio Kickstart', 'Pulse Raiser', 'Low-Impact Circuit', 'Cardio Mix'],
    blurbs: [
      'One foot stays on the floor throughout, so the neighbours will never know.',
      'Short efforts and real rests raise your pulse without a single jump.',
      'Intervals that fit in a small room and will not wake anyone.',
    ],
    tags: ['intervals', 'quiet'],
  },
  {
    id: 'intervals',
    category: 'cardio',
    levels: ['intermediate', 'advanced'],
    lengths: LENGTHS,
    favours: jumps,
    draft: cardio({ style: 'intervals', accents: jumps }),
    titles: ['Jump and Recover', 'Spring in Your Step', 'Peaks and Valleys', 'Lift Off'],
    subjects: ['Cardio Bursts', 'HIIT', 'Intervals'],
    blurbs: [
      'Jumps take turns with grounded moves, so you can give each burst your best.',
      'Lively intervals with some running and jumping. Land softly and use every rest.',
    ],
    tags: ['intervals', 'HIIT'],
  },
  {
    id: 'athletic',
    category: 'cardio',
    levels: ['advanced'],
    lengths: [20, 25, 30, 40, 50],
    draft: cardio({ style: 'intervals', accents: jumps, floorFinish: true }),
    titles: ['Training Ground', 'Strong Finish', 'Engine Room'],
    subjects: ['Athletic Conditioning', 'Boot Camp'],
    blurbs: ['Hard intervals on your feet, and a last circuit down on your hands.'],
    tags: ['intervals', 'HIIT', 'conditioning'],
  },
];
