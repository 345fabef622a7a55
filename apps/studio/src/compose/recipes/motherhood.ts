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
const supportedYoga = yoga({ peak: named('kickstand_tree_by_wall'), standingShare: 0.55, holdSec: 30 });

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
    titles: [
      'Pregnancy Strength',
      'Strong with a Bump',
      'Prenatal Full Body',
      'Strength for Two',
      'Prenatal Circuit',
    ],
    blurbs: ['Whole-body and pelvic floor work for pregnancy, with no lying on your back or front.'],
  },
  {
    ...pregnancy,
    id: 'prenatal-cardio',
    category: 'cardio',
    levels: ['beginner', 'intermediate'],
    draft: cardio({ style: 'steady' }),
    titles: ['Pregnancy Cardio', 'Walk with a Bump', 'Prenatal Steps', 'Cardio for Two', 'Prenatal Aerobics'],
    blurbs: ['Low, even steps for pregnancy. Keep to a pace at which you can talk, with water nearby.'],
  },
  {
    ...pregnancy,
    id: 'prenatal-yoga',
    category: 'yoga',
    levels: ['beginner', 'intermediate'],
    draft: supportedYoga,
    titles: [
      'Pregnancy Yoga',
      'Prenatal Flow',
      'Yoga with a Bump',
      'Yoga for Two',
      'Prenatal Breath and Balance',
    ],
    blurbs: ['Poses that leave room for your bump, with a wall for balance and a rest on your side.'],
  },
  {
    ...pregnancy,
    id: 'prenatal-stretch',
    category: 'stretching',
    levels: ['beginner'],
    lengths: [10, 15, 20, 30],
    draft: stretching({ stretches: isStretch, floorShare: 0.35 }),
    titles: ['Pregnancy Stretch', 'Prenatal Unwind', 'Stretch with a Bump', 'Prenatal Mobility'],
    blurbs: ['Easy stretches for pregnancy. Your joints are looser now, so stop well short of your limit.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-strength',
    category: 'strength',
    copies: 2,
    draft: withPelvicFloor,
    titles: [
      'Strength After Birth',
      'Postnatal Foundations',
      'Postnatal Full Body',
      'Nap Time Strength',
      'Rebuild After Birth',
    ],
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
    titles: ['Pelvic Floor After Birth', 'Postnatal Core and Pelvic Floor'],
    blurbs: ['Find your deep core and pelvic floor again. Letting go matters as much as lifting.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-cardio',
    category: 'cardio',
    spares: LIMITS,
    draft: cardio({ style: 'steady' }),
    titles: [
      'First Steps After Birth',
      'Postnatal Walk',
      'Nap Time Cardio',
      'Postnatal Steps',
      'Moving Again After Birth',
    ],
    blurbs: ['Quiet, easy steps for the weeks after birth. Stop if you feel heaviness or leaking.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-yoga',
    category: 'yoga',
    draft: supportedYoga,
    titles: [
      'Yoga After Birth',
      'Postnatal Flow',
      'Nap Time Yoga',
      'Postnatal Breath and Balance',
      'A New Mother’s Pause',
    ],
    blurbs: ['A little time for yourself after birth, with nothing that strains your middle.'],
  },
  {
    ...afterBirth,
    id: 'postnatal-stretch',
    category: 'stretching',
    lengths: upTo(20),
    favours: (move) => move.focus === 'upper',
    draft: stretching({ stretches: isStretch, floorShare: 0.4 }),
    titles: ['Stretch After Birth', 'After-Feed Stretch', 'Postnatal Unwind'],
    blurbs: ['For a neck, shoulders and back that feed and carry a baby all day.'],
  },
];
