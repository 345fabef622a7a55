import { describe, expect, test } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { FPS } from '../catalogue/move';
import type { Script } from '../catalogue/script';
import type { Workout } from '../catalogue/video';
import { STANDARD_FIT, type Limit } from '../profile/fit';
import { blocksOf } from '../workout/blocks';
import { lengthOf } from '../workout/slots';
import { clipsOf } from './clips';
import { cut } from './cut';
import { outlineOf } from './outline';
import type { CutOptions, Timeline } from './timeline';

const catalogue = shippedCatalogue();
const moveOf = (id: string) => catalogue.moveById.get(id)!;
const withLimits = (...limits: Limit[]) => ({ equipment: [], limits });

function cutOf(
  main: Partial<Script[number]>,
  steps: Record<string, number>,
  options: Partial<CutOptions> = {},
) {
  const script: Script = [
    { part: 'warmup', style: 'flow', steps: [['march_in_place', 110]] },
    { part: 'main', style: 'flow', ...main, steps: Object.entries(steps) },
    { part: 'cooldown', style: 'flow', steps: [['wall_calf_stretch', 65]] },
  ];
  const workout = { script, durationSec: lengthOf(blocksOf(script, catalogue.moveById)) } as Workout;
  return cut(workout, catalogue, { fit: STANDARD_FIT, ...options });
}

const SETS = { style: 'sets', rounds: 2, reps: 10, lead: 20, rest: 20 } as const;
const INTERVALS = { style: 'intervals', rounds: 2, lead: 20, rest: 20 } as const;

const mainOf = ({ segments }: Timeline, kind = 'move') =>
  segments.filter((segment) => segment.part === 'main' && segment.kind === kind && segment.round === 1);
const idsOf = (timeline: Timeline) => mainOf(timeline).map(({ move }) => move.id);

describe('what plays', () => {
  test('a hold plays its way in once, then breathes, and then does the same flipped', () => {
    const { take, otherSide } = moveOf('warrior_two');
    const timeline = cutOf({}, { warrior_two: 65 });
    const [first, second] = mainOf(timeline).map(({ shots }) => shots.map(({ clip }) => clip));

    expect(first).toEqual([take.enter, ...Array(first.length - 1).fill(take.loop)]);
    expect(second).toEqual([otherSide!.enter, ...Array(first.length - 1).fill(otherSide!.loop)]);
    expect(mainOf(timeline, 'rest')).toMatchObject([{ side: 'second', durationSec: 5 }]);
  });

  test('a rest shows the coach where she is, and then the next move for long enough to get up', () => {
    const { shots } = mainOf(cutOf(SETS, { glute_bridge: 30, bodyweight_squat: 30 }), 'rest')[1];
    const preview = shots.filter(({ clip }) => clip === moveOf('bodyweight_squat').take.loop);

    expect(shots[0].clip).toBe(catalogue.rests.floor);
    expect(shots.slice(-preview.length)).toEqual(preview);
    expect(preview.map(({ frames }) => frames / FPS)).toEqual([3, 3, 3, 3]);
  });

  test('the coach never rests on a chair that she lacks', () => {
    const steps = { sit_to_stand: 40, wall_push_up: 30 };
    const restsOn = (timeline: Timeline) =>
      timeline.segments.flatMap(({ shots }) => shots.map(({ clip }) => clip));
    expect(restsOn(cutOf(SETS, steps))).toContain(catalogue.rests.chair);
    expect(restsOn(cutOf(SETS, steps, { fit: withLimits() }))).not.toContain(catalogue.rests.chair);
  });

  test('each clip is listed once', () => {
    const timeline = cutOf(SETS, { bodyweight_squat: 30, wall_push_up: 30 });
    const played = new Set(timeline.segments.flatMap(({ shots }) => shots.map(({ clip }) => clip.md5)));
    expect(clipsOf(timeline).map(({ md5 }) => md5)).toEqual([...played]);
  });

  test('the outline lists one round, and one side for both', () => {
    const outline = outlineOf(cutOf(SETS, { split_squat: 65, wall_push_up: 30 }), 'strength');
    expect(outline.map(({ title, rounds, moves }) => [title, rounds, moves.length])).toEqual([
      ['Warm-up', 1, 1],
      ['Circuit', 2, 2],
      ['Cool-down', 1, 1],
    ]);
  });
});

describe('swaps', () => {
  test('a replacement has the same pattern, is not already in the block, and says why', () => {
    const timeline = cutOf(
      SETS,
      { bodyweight_squat: 30, sumo_squat: 30, band_pull_apart: 30 },
      { fit: withLimits('knees') },
    );
    expect(timeline.swaps.map(({ to, reason }) => [to.id, reason])).toEqual([
      ['quarter_squat', 'knees'],
      ['high_wall_sit', 'knees'],
      ['standing_w_squeeze', 'band'],
    ]);
  });

  test('a quicker replacement does no more reps than the slot asked for', () => {
    const timeline = cutOf(SETS, { reverse_lunge: 60, wall_push_up: 30 }, { fit: withLimits('knees') });
    expect(mainOf(timeline)).toMatchObject([
      { startSec: 140, durationSec: 30, reps: 10 },
      { startSec: 220, durationSec: 30 },
    ]);
  });

  test('a second that a replacement leaves over makes no flicker of a rest', () => {
    const workout = catalogue.videoById.get('lower-b25a') as Workout;
    const { segments, durationSec } = cut(workout, catalogue, { fit: withLimits('pregnant') });
    expect(segments.filter((segment) => segment.durationSec < 3)).toEqual([]);
    expect(durationSec).toBe(workout.durationSec);
  });

  test('Easier today passes over an easier version that her limits rule out', () => {
    const timeline = cutOf(SETS, { push_up: 30, calf_raise: 30 }, { fit: withLimits('knees'), easier: true });
    expect(timeline.swaps).toMatchObject([{ to: { id: 'wall_push_up' }, reason: 'easier' }]);
  });

  test('Easier today does not turn a whole circuit into marching', () => {
    const timeline = cutOf(INTERVALS, { heel_digs: 30, v_step: 30, jumping_jack: 30 }, { easier: true });
    expect(idsOf(timeline)).toEqual(['march_in_place', 'v_step', 'step_jack']);
  });

  test('a move that left the floor goes first, so that she gets down once', () => {
    const steps = { clamshell: 65, prone_pull_down: 30, bird_dog: 60 };
    const timeline = cutOf(SETS, steps, { fit: withLimits('pregnant'), targets: { tenths: 10 } });
    expect(mainOf(timeline).map(({ move }) => move.position)).toEqual([
      'standing',
      'side_lying',
      'side_lying',
      'quadruped',
    ]);
  });

  test('a cool-down with few floor stretches left for her ends standing, and repeats none', () => {
    const fit = withLimits('knees', 'wrists', 'lower_back', 'low_bone_density');
    const timeline = cut(catalogue.videoById.get('full-body-b60c') as Workout, catalogue, { fit });
    const moves = outlineOf(timeline, 'strength')
      .at(-1)!
      .moves.map(({ move }) => move);
    expect(new Set(moves).size).toBe(moves.length);
    expect(moves.map(({ position }) => position).join(' ')).toMatch(/^supine seated( standing)+$/);
  });

  test.each(['hips-b20a', 'core-b20a', 'recovery-i20a'])(
    'while she has another floor move, the pregnancy cut of %s has none twice running',
    (id) => {
      const { segments } = cut(catalogue.videoById.get(id) as Workout, catalogue, {
        fit: withLimits('pregnant'),
      });
      const turns = segments.filter(({ kind, side }) => kind === 'move' && side !== 'second');
      expect(turns.find(({ move }, index) => move === turns[index + 1]?.move)?.move.id).toBeUndefined();
    },
  );

  test('when her floor moves run out, a stretch or a rest comes between two turns of the same one', () => {
    const fit = withLimits('knees', 'pregnant', 'low_bone_density');
    const flow = { cat_cow: 30, low_lunge: 40, bound_angle: 30 };
    expect(idsOf(cutOf({}, flow, { fit }))).toEqual(['staff_pose', 'side_lying_rest', 'staff_pose']);
  });

  test('a seated workout stays seated', () => {
    const fit = { ...STANDARD_FIT, limits: ['knees' as const] };
    const { segments, swaps } = cut(catalogue.videoById.get('chair-stretch-b10a') as Workout, catalogue, {
      fit,
    });
    expect(swaps).not.toEqual([]);
    expect(new Set(segments.map(({ move }) => move.position))).toEqual(new Set(['chair']));
  });

  test('a move that is left alone in its circuit joins another, among the big moves', () => {
    const script: Script = [
      { part: 'main', ...SETS, steps: Object.entries({ bodyweight_squat: 30, calf_raise: 30 }) },
      {
        part: 'main',
        ...SETS,
        steps: Object.entries({ knee_push_up: 30, glute_bridge: 30, heel_slide: 60 }),
      },
    ];
    const options = { fit: withLimits('wrists'), targets: { tenths: 10 } };
    const timeline = cut({ script, durationSec: 600 } as Workout, catalogue, options);
    expect(outlineOf(timeline, 'strength').map(({ moves }) => moves.map(({ move }) => move.id))).toEqual([
      ['bodyweight_squat', 'forearm_wall_press', 'calf_raise'],
      ['glute_bridge', 'heel_slide'],
    ]);
  });

  test('each tap on Easier goes one version down, until there is none', () => {
    const tapped = (...easedMoves: string[]) =>
      mainOf(cutOf(SETS, { reverse_lunge: 60, calf_raise: 30 }, { easedMoves }))[0];
    expect(tapped()).toMatchObject({ move: { id: 'reverse_lunge' }, easier: { id: 'bodyweight_squat' } });
    expect(tapped('reverse_lunge', 'bodyweight_squat')).toMatchObject({
      move: { id: 'quarter_squat' },
      swap: { from: { id: 'reverse_lunge' }, reason: 'easier' },
      easier: undefined,
    });
  });
});

describe('targets', () => {
  const steps = { bodyweight_squat: 30, calf_raise: 30, high_wall_sit: 30 };

  test('strength plays the sets and reps of the day, and holds follow the factor', () => {
    expect(mainOf(cutOf(SETS, steps, { targets: { tenths: 13, sets: 3, reps: 13 } }))).toMatchObject([
      { rounds: 3, reps: 13, durationSec: 39 },
      { rounds: 3, reps: 13, durationSec: 39 },
      { rounds: 3, reps: undefined, durationSec: 39 },
    ]);
  });

  test('Easier today eases the targets two steps', () => {
    const timeline = cutOf(SETS, steps, { targets: { tenths: 13, sets: 3, reps: 13 }, easier: true });
    expect(mainOf(timeline)[1]).toMatchObject({ rounds: 2, reps: 11 });
  });

  test('optional moves go first when the targets would make it too long', () => {
    const targets = { tenths: 13, sets: 4, reps: 13 };
    expect(idsOf(cutOf({ ...SETS, optional: ['calf_raise'] }, steps, { targets }))).toEqual([
      'bodyweight_squat',
      'high_wall_sit',
    ]);
  });

  test.each([
    [7, 34, 26],
    [10, 40, 20],
    [13, 46, 14],
  ])('at %i tenths an interval is %i s of work and %i of rest', (tenths, work, rest) => {
    const timeline = cutOf(INTERVALS, { step_jack: 40, v_step: 40 }, { targets: { tenths } });
    expect([mainOf(timeline)[1].durationSec, mainOf(timeline, 'rest')[1].durationSec]).toEqual([work, rest]);
  });

  test('a flow does not scale', () => {
    expect(cutOf({}, { warrior_two: 65 }, { targets: { tenths: 13 } })).toEqual(
      cutOf({}, { warrior_two: 65 }),
    );
  });
});
