import type { Limit } from '@coach/core/profile/fit';
import { cardio } from '../drafts/cardio';
import { named } from '../drafts/choose';
import { strength } from '../drafts/strength';
import { stretching } from '../drafts/stretching';
import { yoga } from '../drafts/yoga';
import { LENGTHS, upTo, type Recipe } from '../recipe';
import { isStretch } from './stretching';

const JOINTS: Limit[] = ['no_jumping', 'knees', 'wrists', 'lower_back', 'low_bone_density'];
const kind = { spares: JOINTS, tags: ['gentle', 'sore knees', 'wrist friendly'] };

/** At beginner level these suit every limit at once, so that any woman can be given a whole plan. */
export const GENTLE_RECIPES: Recipe[] = [
  {
    ...kind,
    id: 'posture',
    category: 'strength',
    levels: ['beginner'],
    lengths: upTo(40),
    draft: strength({
      regions: ['upper', 'core'],
      also: ['pelvic_floor'],
      extras: ['pull', 'core', 'push', 'core', 'pelvic_floor'],
    }),
    titles: [
      'Stand Tall',
      'Posture and Core',
      'Upper Body at the Wall',
      'Wrist-Free Upper Body',
      'Back and Centre',
      'Shoulders Back',
      'Upright and Strong',
    ],
    blurbs: ['Upper body, deep core and pelvic floor, with no weight on your wrists or knees.'],
  },
  {
    ...kind,
    id: 'kind-legs',
    category: 'strength',
    lengths: upTo(50),
    draft: strength({ regions: ['lower'], extras: ['accessory', 'hinge', 'balance', 'knee'] }),
    titles: [
      'Knee-Friendly Legs',
      'No-Lunge Legs',
      'Hips and Balance',
      'Support Your Knees',
      'Sure-Footed Strength',
      'Legs Without Lunges',
    ],
    blurbs: ['Strengthen the muscles around your knees and hips, without deep bends or kneeling.'],
  },
  {
    ...kind,
    id: 'kind-strength',
    category: 'strength',
    lengths: LENGTHS,
    draft: strength({
      regions: ['lower', 'upper', 'core'],
      extras: ['hinge', 'accessory', 'core', 'pull', 'knee', 'push', 'balance'],
    }),
    titles: [
      'Joint-Friendly Strength',
      'Knee-Friendly Full Body',
      'No-Lunge Strength',
      'Kind Strength',
      'No-Kneeling Circuit',
      'Strength with Care',
    ],
    blurbs: ['Your whole body, with no deep knee bends, no kneeling and no weight on your wrists.'],
  },
  {
    ...kind,
    id: 'foundations',
    category: 'strength',
    levels: ['beginner'],
    lengths: LENGTHS,
    spares: [...JOINTS, 'pregnant', 'postpartum'],
    draft: strength({
      regions: ['lower', 'upper', 'core'],
      also: ['pelvic_floor'],
      extras: ['balance', 'accessory', 'balance', 'knee', 'pull', 'hinge', 'push', 'core'],
    }),
    titles: [
      'Firm Foundations',
      'Strong from Within',
      'Steady on Your Feet',
      'Quiet Strength',
      'From the Ground Up',
      'Strength by the Wall',
      'Slow and Sure',
      'Built to Last',
    ],
    blurbs: ['Gentle strength for your whole body and pelvic floor, with a wall to steady you.'],
  },
  {
    ...kind,
    id: 'kind-cardio',
    category: 'cardio',
    lengths: upTo(50),
    draft: cardio({ style: 'intervals', borrows: named('quarter_squat', 'arm_circles') }),
    titles: [
      'Knee-Friendly Cardio',
      'Joint-Friendly Intervals',
      'Kind Cardio',
      'No-Lunge Cardio',
      'Soft Landing',
      'Cardio with Care',
    ],
    blurbs: ['Raise your pulse with no jumps, no deep bends and no twisting on your knees.'],
  },
  {
    ...kind,
    id: 'kind-yoga',
    category: 'yoga',
    levels: ['beginner'],
    lengths: upTo(40),
    draft: yoga({ peak: named('kickstand_tree_by_wall'), standingShare: 0.8, holdSec: 30 }),
    titles: [
      'No-Kneeling Yoga',
      'Knee-Friendly Flow',
      'Yoga by the Wall',
      'Kind Yoga',
      'Mostly Standing Yoga',
      'Tall and Calm',
    ],
    blurbs: ['Mostly standing, in short stances, with no kneeling and no deep folds.'],
  },
  {
    ...kind,
    id: 'kind-stretch',
    category: 'stretching',
    levels: ['beginner'],
    lengths: LENGTHS,
    postures: ['standing'],
    draft: stretching({ stretches: isStretch, floorShare: 0 }),
    titles: [
      'Standing Stretch',
      'No-Mat Stretch',
      'Knee-Friendly Stretch',
      'Stretch by the Wall',
      'Kind Stretch',
      'Easy Joints',
      'Stretch Anywhere',
      'Upright and Loose',
    ],
    blurbs: ['Loosen up from neck to ankles without getting down to the floor.'],
  },
];
