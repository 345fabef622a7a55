import type { MoveFacts } from '@coach/core/catalogue/move';
import { named } from '../drafts/choose';
import { stretching } from '../drafts/stretching';
import { LENGTHS, upTo, type Recipe } from '../recipe';

/** Stretches, and the yoga poses that serve as stretches. */
export function isStretch(move: MoveFacts): boolean {
  return move.category === 'stretching' || ['neutral', 'hip_opener', 'forward_fold'].includes(move.pattern);
}

const easesBack = named(
  'open_book',
  'thread_the_needle',
  'wall_angel',
  'hip_circles',
  'single_knee_hug_behind_thigh',
  'reclined_figure_four',
  'standing_hip_flexor_stretch',
  'heel_forward_hamstring_stretch',
  'lunge_with_rotation',
);

export const STRETCHING_RECIPES: Recipe[] = [
  {
    id: 'desk',
    category: 'stretching',
    levels: ['beginner'],
    lengths: upTo(15),
    copies: 2,
    postures: ['standing'],
    draft: stretching({
      stretches: (move) =>
        isStretch(move) && (move.focus !== 'lower' || move.id === 'standing_hip_flexor_stretch'),
      floorShare: 0,
    }),
    titles: ['Neck and Shoulders', 'Stand Up and Stretch', 'Between Meetings', 'After-Work Reset'],
    subjects: ['Desk Break', 'Screen Break'],
    blurbs: [
      'Undo a morning of sitting, in the clothes you have on and without a mat.',
      'Standing stretches for the places that stiffen at a keyboard.',
    ],
    tags: ['desk', 'neck', 'shoulders', 'posture'],
  },
  {
    id: 'back',
    category: 'stretching',
    lengths: upTo(30),
    spares: ['lower_back'],
    draft: stretching({
      stretches: (move) => easesBack(move) || (isStretch(move) && ['core', 'full'].includes(move.focus)),
      floorShare: 0.55,
    }),
    levels: ['beginner', 'intermediate'],
    titles: ['Supple Spine', 'For a Stiff Back', 'Spine and Hips'],
    subjects: ['Back Release', 'Back Care'],
    blurbs: [
      'Easy movement for your spine and the muscles that pull on it. Stay where it feels good.',
      'Loosen a back that has sat or stood too long, with no deep bends.',
    ],
    tags: ['back', 'spine', 'posture'],
  },
  {
    id: 'hips',
    category: 'stretching',
    lengths: upTo(40),
    avoids: (move) => move.pattern === 'rest',
    draft: stretching({
      stretches: (move) => isStretch(move) && ['lower', 'full'].includes(move.focus),
      floorShare: 0.6,
    }),
    titles: ['Open Hips', 'Hips and Hamstrings', 'Room to Move'],
    subjects: ['Hip Release', 'Hip Mobility', 'Lower Body Stretch'],
    blurbs: [
      'Make room in your hips and the backs of your legs, first standing and then on the mat.',
      'For hips that sit a lot. Ease into each stretch and let your breath do the rest.',
    ],
    tags: ['hips', 'legs', 'mobility'],
  },
  {
    id: 'recovery',
    category: 'stretching',
    lengths: upTo(20),
    avoids: named('forearm_stretch', 'neck_side_stretch'),
    draft: stretching({ stretches: (move) => isStretch(move) && move.mode === 'hold', floorShare: 0.5 }),
    titles: ['Cool and Calm', 'Well-Earned Stretch', 'The Day After'],
    subjects: ['After-Workout Stretch', 'Recovery Stretch'],
    blurbs: ['Held stretches for muscles that have just worked, or that worked yesterday.'],
    tags: ['after workout', 'recovery'],
  },
  {
    id: 'band-stretch',
    category: 'stretching',
    lengths: [15, 25],
    equipment: ['band'],
    draft: stretching({
      stretches: (move) => move.category === 'stretching' && move.focus !== 'upper',
      floorShare: 0.4,
    }),
    titles: ['After the Walk', 'Hamstrings with a Band', 'Fresh Legs'],
    subjects: ['Runner’s Stretch', 'Leg Stretch'],
    blurbs: ['For legs that have walked or run, with a band to bring your foot within reach.'],
    tags: ['legs', 'hamstrings', 'running', 'recovery'],
  },
  {
    id: 'stretch',
    category: 'stretching',
    lengths: LENGTHS,
    draft: stretching({ stretches: isStretch, floorShare: 0.45 }),
    titles: ['Long and Loose', 'Stretch and Breathe', 'Loosen Up'],
    subjects: ['Full-Body Stretch', 'Rest Day Stretch', 'Mobility Mix'],
    blurbs: [
      'A bit of everything, from standing down to the mat. Good on a day between workouts.',
      'Move each joint, then hold. A stretch should feel like a pull and never like pain.',
    ],
    tags: ['full body', 'flexibility', 'mobility'],
  },
];
