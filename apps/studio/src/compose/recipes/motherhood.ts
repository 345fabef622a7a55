import { LIMITS } from '@coach/core/profile/fit';
import { cardio } from '../drafts/cardio';
import { named } from '../drafts/choose';
import { strength } from '../drafts/strength';
import { stretching } from '../drafts/stretching';
import { yoga } from '../drafts/yoga';
import { upTo, type Recipe } from '../recipe';
import { isStretch } from './stretching';

const withPelvicFloor = strength({
  regions: ['lower', 'upper', 'core'],
  also: ['pelvic_floor'],
  extras: ['accessory', 'hinge', 'pull', 'knee', 'core', 'push'],
});
const supportedYoga = yoga({ peak: named('kickstand_tree_by_wall'), standingShare: 0.5, holdSec: 30 });

const pregnancy = {
  lengths: upTo(40),
  spares: ['pregnant'],
  tags: ['pregnancy', 'pregnant', 'prenatal', 'gentle'],
} satisfies Partial<Recipe>;
const afterBirth = {
  levels: ['beginner'],
  lengths: upTo(30),
  spares: ['postpartum'],
  tags: ['after birth', 'postnatal', 'postpartum', 'gentle'],
} satisfies Partial<Recipe>;

export const MOTHERHOOD_RECIPES: Recipe[] = [
  {
    ...pregnancy,
    id: 'prenatal-strength',
    category: 'strength',
    levels: ['beginner', 'intermediate'],
    draft: withPelvicFloor,
    titles: ['Strong with a Bump', 'Strength for Two'],
    subjects: ['Pregnancy Strength', 'Prenatal Circuit'],
    blurbs: ['Whole-body and pelvic floor work for pregnancy, with no lying on your back or front.'],
  },
  {
    ...pregnancy,
    id: 'prenatal-cardio',
    category: 'cardio',
    levels: ['beginner', 'intermediate'],
    draft: cardio({ style: 'steady' }),
    titles: ['Walk with a Bump', 'Cardio for Two'],
    subjects: ['Pregnancy Cardio', 'Prenatal Aerobics'],
    blurbs: ['Low, even steps for pregnancy. Keep to a pace at which you can talk, with water nearby.'],
  },
  {
    ...pregnancy,
    id: 'prenatal-yoga',
    category: 'yoga',
    levels: ['beginner', 'intermediate'],
    draft: supportedYoga,
    titles: ['Yoga with a Bump', 'Yoga for Two'],
    subjects: ['Pregnancy Yoga', 'Prenatal Flow'],
    blurbs: ['Poses that leave room for your bump, with a wall for balance and a rest on your side.'],
  },
  {
    ...pregnancy,
    id: 'prenatal-stretch',
    category: 'stretching',
    levels: ['beginner'],
    lengths: [10, 15, 20, 30],
    draft: stretching({ stretches: isStretch, floorShare: 0.35 }),
    titles: ['Stretch with a Bump', 'Prenatal Unwind'],
    subjects: ['Pregnancy Stretch', 'Prenatal Mobility'],
    blurbs: ['Easy stretches for pregnancy. Your joints are looser now, so stop well short of your limit.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-strength',
    category: 'strength',
    copies: 2,
    draft: withPelvicFloor,
    titles: ['Strength After Birth', 'Rebuild After Birth', 'Nap Time Strength'],
    subjects: ['Postnatal Strength', 'Postnatal Circuit'],
    blurbs: [
      'A careful return to strength after birth, with time for your pelvic floor.',
      'Strength for lifting and carrying a baby, with pelvic floor work and no planks or crunches.',
    ],
  },
  {
    ...afterBirth,
    id: 'postnatal-core',
    category: 'strength',
    lengths: [10, 15],
    mayUse: ['chair'],
    draft: strength({ regions: ['core'], also: ['pelvic_floor'], extras: ['pelvic_floor', 'core'] }),
    titles: ['Pelvic Floor After Birth'],
    subjects: ['Postnatal Core'],
    blurbs: ['Find your deep core and pelvic floor again. Letting go matters as much as lifting.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-cardio',
    category: 'cardio',
    spares: LIMITS,
    draft: cardio({ style: 'steady' }),
    titles: ['First Steps After Birth', 'Nap Time Cardio', 'Moving Again After Birth'],
    subjects: ['Postnatal Walk', 'Postnatal Cardio'],
    blurbs: ['Quiet, easy steps for the weeks after birth. Stop if you feel heaviness or leaking.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-yoga',
    category: 'yoga',
    draft: supportedYoga,
    titles: ['Yoga After Birth', 'Nap Time Yoga', 'A New Mother’s Pause'],
    subjects: ['Postnatal Flow', 'Postnatal Yoga'],
    blurbs: ['A little time for yourself after birth, with nothing that strains your middle.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-stretch',
    category: 'stretching',
    lengths: upTo(20),
    favours: (move) => move.focus === 'upper',
    draft: stretching({ stretches: isStretch, floorShare: 0.4 }),
    titles: ['Stretch After Birth', 'After-Feed Stretch'],
    subjects: ['Postnatal Stretch'],
    blurbs: ['For a neck, shoulders and back that feed and carry a baby all day.'],
  },
];
