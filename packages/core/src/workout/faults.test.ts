import { expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import type { Script } from '../catalogue/script';
import type { Category, Level } from '../catalogue/terms';
import { workoutFaults } from './faults';

const { moveById } = shippedCatalogue();

type Block = Script[number];

function block(part: Block['part'], steps: Record<string, number>, more: Partial<Block> = {}): Block {
  return { part, style: 'flow', steps: Object.entries(steps), ...more };
}

const sets = (steps: Record<string, number>, more?: Partial<Block>) =>
  block('main', steps, { style: 'sets', reps: 10, lead: 30, rest: 30, ...more });
const intervals = (steps: Record<string, number>, rest = 20) =>
  block('main', steps, { style: 'intervals', rounds: 2, lead: 10, rest });

const WARM_UP = block('warmup', { march_in_place: 55, arm_circles: 55 });
const COOL_DOWN = block('cooldown', { step_touch: 25, wall_calf_stretch: 65 });
const BIG_MOVES = { bodyweight_squat: 30, wall_push_up: 30, wall_tap_hip_hinge: 30, standing_w_squeeze: 30 };
const FULL_BODY = { ...BIG_MOVES, calf_raise: 30, standing_exhale_and_brace: 60 };
const STEPS = { step_jack: 30, jab_cross: 30, v_step: 30, uppercuts: 30 };

const around = (...main: Block[]) => [WARM_UP, ...main, COOL_DOWN];

function faultsOf(category: Category, script: Script, level: Level = 'beginner', durationSec = 600) {
  return workoutFaults({ category, level, durationSec, script }, moveById);
}

test('sound workouts have no faults', () => {
  expect(faultsOf('strength', around(sets(FULL_BODY)))).toEqual([]);
  expect(faultsOf('cardio', around(intervals(STEPS)))).toEqual([]);
});

test.each<[string, Parameters<typeof faultsOf>]>([
  ['It does not run warm-up, main part, cool-down.', ['cardio', [intervals(STEPS), WARM_UP, COOL_DOWN]]],
  ['Its steps take 600 s, not 900.', ['cardio', around(intervals(STEPS)), 'beginner', 900]],
  ['Its warm-up does not last 180 s.', ['cardio', around(intervals(STEPS)), 'beginner', 1200]],
  ['Its cool-down does not last 120 s.', ['cardio', around(intervals(STEPS)), 'beginner', 1200]],
  ['Jumping jack is too much for a warm-up.', ['cardio', [block('warmup', { jumping_jack: 110 })]]],
  ['Biceps curl has no place in the warmup.', ['strength', [block('warmup', { biceps_curl: 110 })]]],
  [
    'It opens with less than 60 s of movement.',
    ['stretching', [block('warmup', { mountain_with_breath: 60 })]],
  ],
  [
    'Its cool-down starts on the floor, straight after cardio.',
    ['cardio', [block('cooldown', { cat_cow: 80 })]],
  ],
  ['Staff pose is held for 65 s.', ['stretching', around(block('main', { staff_pose: 65 }))]],
  ['Low lunge is held for 13 s.', ['stretching', around(block('main', { low_lunge: 30 }))]],
  ['V-step goes on for over 30 s.', ['cardio', around(intervals({ ...STEPS, v_step: 35 }))]],
  ['V-step has too little rest.', ['cardio', around(intervals(STEPS, 15))]],
  [
    'V-step takes too much of the main part.',
    ['cardio', around(block('main', { v_step: 60, step_jack: 60 }))],
  ],
  ['Grapevine is above its level.', ['cardio', around(intervals({ ...STEPS, grapevine: 30 }))]],
  [
    'Too much of it is high impact.',
    ['cardio', around(intervals({ v_step: 30, jumping_jack: 30 })), 'intermediate'],
  ],
  [
    'It has three high-impact moves running.',
    ['cardio', around(intervals({ burpee: 30, ...STEPS, squat_jump: 30, jumping_jack: 30 })), 'advanced'],
  ],
  [
    'She gets down or up 4 times.',
    ['strength', around(sets({ sumo_squat: 30, glute_bridge: 30 }, { rounds: 2 }))],
  ],
  ['Its baseline is 15 reps.', ['strength', around(sets(FULL_BODY, { reps: 15 }))]],
  ['Calf raise is not timed for 12 reps.', ['strength', around(sets(FULL_BODY, { reps: 12 }))]],
  ['A block has 3 sets.', ['strength', around(sets(FULL_BODY, { rounds: 3 }))]],
  [
    'Its blocks do not share one baseline of sets and reps.',
    ['strength', around(sets(FULL_BODY), sets(FULL_BODY, { rounds: 2 }))],
  ],
  [
    'Calf raise has 6 sets in all.',
    ['strength', around(...Array<Block>(3).fill(sets(FULL_BODY, { rounds: 2 })))],
  ],
  [
    'Calf raise comes again after only 30 s.',
    ['strength', around(sets({ calf_raise: 30 }), sets({ calf_raise: 30 }))],
  ],
  ['It has no core move that always plays.', ['strength', around(sets(BIG_MOVES))]],
  [
    'It has no push move that always plays.',
    ['strength', around(sets(FULL_BODY, { optional: ['wall_push_up'] }))],
  ],
  ['Its big moves do not come first.', ['strength', around(sets({ calf_raise: 30, ...BIG_MOVES }))]],
  ['0% of its main part is optional.', ['strength', around(sets(FULL_BODY)), 'beginner', 1200]],
  [
    'It does not run centre, warm, standing, peak, floor, rest.',
    ['yoga', around(block('main', { tree: 65 }))],
  ],
  ['It does not end with 60 s of rest.', ['yoga', [block('cooldown', { final_rest_on_back: 55 })]]],
  ['No neutral pose follows Sphinx.', ['yoga', around(block('main', { sphinx: 30, bound_angle: 30 }))]],
])('%s', (fault, workout) => {
  expect(faultsOf(...workout)).toContain(fault);
});
