import { named } from '../drafts/choose';
import { yoga } from '../drafts/yoga';
import { LENGTHS, upTo, type Recipe } from '../recipe';

export const YOGA_RECIPES: Recipe[] = [
  {
    id: 'morning',
    category: 'yoga',
    lengths: LENGTHS,
    favours: (move) => move.category === 'yoga',
    draft: yoga({ peak: (move) => move.pattern === 'balance', standingShare: 0.55, holdSec: 30 }),
    titles: ['Rise and Reach', 'First Light', 'Before Breakfast'],
    subjects: ['Morning Flow', 'Sunrise Yoga', 'Wake-Up Yoga'],
    blurbs: [
      'Wake your spine, find your feet and start the day a little taller.',
      'Salutes and standing poses to shake off sleep, then a spell on the mat.',
    ],
    tags: ['morning', 'flow', 'flexibility'],
  },
  {
    id: 'power',
    category: 'yoga',
    levels: ['intermediate', 'advanced'],
    lengths: LENGTHS,
    favours: (move) => move.category === 'yoga',
    draft: yoga({
      peak: named('warrior_three', 'half_moon', 'chair_pose', 'goddess'),
      standingShare: 0.7,
      holdSec: 30,
    }),
    titles: ['Yoga for Strength', 'Heat and Hold', 'Standing Strong'],
    subjects: ['Warrior Flow', 'Power Yoga', 'Power Flow'],
    blurbs: [
      'Strong standing poses that warm your legs and ask for a steady breath.',
      'A livelier class, spent mostly on your feet, with a rest that you will have earned.',
    ],
    tags: ['power', 'flow'],
  },
  {
    id: 'balance',
    category: 'yoga',
    lengths: upTo(40),
    spares: ['wrists'],
    favours: (move) => move.category === 'yoga',
    draft: yoga({ peak: (move) => move.balance, peaks: 2, standingShare: 0.65, holdSec: 40 }),
    titles: ['Root and Rise', 'Still Point', 'Balance and Breath', 'On One Leg'],
    subjects: ['Balance Flow', 'Balance Yoga'],
    blurbs: [
      'Grounded poses lead up to standing on one leg. Wobbling is part of it.',
      'Fix your eyes on one spot and let your feet learn, with no weight on your hands.',
    ],
    tags: ['focus', 'wrist friendly'],
  },
  {
    id: 'bedtime',
    category: 'yoga',
    lengths: LENGTHS,
    avoids: named('boat', 'camel', 'chair_pose', 'goddess', 'downward_dog', 'sun_salutation_with_step_back'),
    favours: (move) => move.mode === 'hold',
    draft: yoga({ peak: named('low_lunge', 'pigeon'), standingShare: 0.25, holdSec: 40 }),
    titles: ['Yoga for Sleep', 'End of the Day', 'Lights Out'],
    subjects: ['Bedtime Yoga', 'Evening Wind-Down', 'Moonlight Flow'],
    blurbs: [
      'A few standing poses, then down to the mat for long, quiet holds.',
      'Dim the lights and let each breath out be a little longer than the last.',
    ],
    tags: ['bedtime', 'evening', 'relax'],
  },
];
