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
      extras: ['core', 'pull', 'pelvic_floor', 'core', 'push'],
    }),
    titles: ['Stand Tall', 'Upper Body at the Wall', 'Shoulders Back', 'Upright and Strong'],
    subjects: ['Posture Workout', 'Wrist-Free Upper Body'],
    blurbs: ['Upper body, deep core and pelvic floor, with no weight on your wrists or knees.'],
  },
  {
    ...kind,
    id: 'kind-legs',
    category: 'strength',
    lengths: upTo(50),
    draft: strength({ regions: ['lower'], extras: ['accessory', 'hinge', 'balance', 'knee'] }),
    titles: ['Hips and Balance', 'Support Your Knees', 'Sure-Footed', 'Legs Without Lunges'],
    subjects: ['Knee-Friendly Legs', 'No-Lunge Legs'],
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
    titles: ['Kind to Your Knees', 'Strength with Care'],
    subjects: ['Joint-Friendly Strength', 'No-Lunge Strength', 'No-Kneeling Circuit'],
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
      'Slow and Sure',
      'Built to Last',
    ],
    subjects: ['Wall Workout'],
    blurbs: ['Gentle strength for your whole body and pelvic floor, with a wall to steady you.'],
  },
  {
    ...kind,
    id: 'kind-cardio',
    category: 'cardio',
    lengths: upTo(50),
    draft: cardio({ style: 'intervals' }),
    titles: ['Soft Landing', 'Cardio with Care'],
    subjects: ['Knee-Friendly Cardio', 'Joint-Friendly Cardio', 'No-Lunge Cardio'],
    blurbs: ['Raise your pulse with no jumps, no deep bends and no twisting on your knees.'],
  },
  {
    ...kind,
    id: 'kind-yoga',
    category: 'yoga',
    levels: ['beginner'],
    lengths: upTo(40),
    spares: ['knees', 'wrists', 'lower_back'],
    draft: yoga({ peak: named('kickstand_tree_by_wall'), standingShare: 0.7, holdSec: 30 }),
    titles: ['Yoga by the Wall', 'Mostly Standing Yoga', 'Tall and Calm'],
    subjects: ['No-Kneeling Yoga', 'Knee-Friendly Flow'],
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
    titles: ['Stretch by the Wall', 'Stretch Anywhere', 'Upright and Loose'],
    subjects: ['Standing Stretch', 'No-Mat Stretch', 'Knee-Friendly Stretch'],
    blurbs: ['Loosen up from neck to ankles without getting down to the floor.'],
  },
];
