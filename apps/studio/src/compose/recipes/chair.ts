import { cardio } from '../drafts/cardio';
import { named } from '../drafts/choose';
import { strength } from '../drafts/strength';
import { stretching } from '../drafts/stretching';
import { yoga } from '../drafts/yoga';
import { upTo, type Recipe } from '../recipe';
import { isStretch } from './stretching';

const chair = {
  levels: ['beginner'],
  lengths: upTo(30),
  equipment: ['chair'],
  postures: ['chair', 'standing'],
  spares: ['wrists', 'low_bone_density'],
  tags: ['seated', 'gentle', 'no floor'],
} satisfies Partial<Recipe>;

const chairStrength = strength({
  regions: ['lower', 'upper', 'core'],
  extras: ['knee', 'pelvic_floor', 'balance', 'accessory', 'pull'],
});

export const CHAIR_RECIPES: Recipe[] = [
  {
    ...chair,
    id: 'chair-cardio',
    category: 'cardio',
    postures: ['chair'],
    lengths: upTo(20),
    draft: cardio({ style: 'intervals' }),
    titles: ['Seated Pulse Raiser', 'Sit and Move'],
    subjects: ['Chair Cardio'],
    blurbs: ['Raise your pulse without leaving your seat. Use a firm chair with no wheels.'],
  },
  {
    ...chair,
    id: 'chair-strength',
    category: 'strength',
    draft: chairStrength,
    titles: ['Chair and Wall', 'Up from the Chair', 'Kitchen Chair Circuit'],
    subjects: ['Chair Strength', 'No-Floor Strength'],
    blurbs: ['Whole-body strength on a chair and beside a wall, with nothing on the floor.'],
  },
  {
    ...chair,
    id: 'chair-band',
    category: 'strength',
    lengths: [15, 20, 30],
    equipment: ['chair', 'band'],
    favours: named('seated_band_row'),
    draft: chairStrength,
    titles: ['Sit, Row and Press', 'Band Strength with a Chair'],
    subjects: ['Chair and Band'],
    blurbs: ['A chair, a wall and a resistance band work your whole body, with nothing on the floor.'],
  },
  {
    ...chair,
    id: 'chair-yoga',
    category: 'yoga',
    draft: yoga({ peak: named('kickstand_tree_by_wall'), standingShare: 0.45, holdSec: 30 }),
    titles: ['Sit and Breathe', 'Yoga Without the Floor'],
    subjects: ['Chair Yoga', 'Chair Flow'],
    blurbs: ['Begin and end on a chair, with a few steady standing poses between.'],
  },
  {
    ...chair,
    id: 'chair-stretch',
    category: 'stretching',
    postures: ['chair'],
    lengths: upTo(15),
    draft: stretching({ stretches: (move) => isStretch(move) || move.pattern === 'flow', floorShare: 0 }),
    titles: ['Stretch Where You Sit'],
    subjects: ['Chair Stretch'],
    blurbs: ['Ease your back, sides and legs without standing up.'],
  },
];
