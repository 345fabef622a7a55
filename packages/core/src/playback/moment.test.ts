import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { shippedWorkout } from '../../test/workouts';
import { CATEGORIES } from '../catalogue/terms';
import { cut } from '../cut/cut';
import { sumOf } from '../numbers';
import { STANDARD_FIT } from '../profile/fit';
import { captionsOf, placeOf, preparationFor, roundOf } from './captions';
import { chapterLengths } from './chapters';
import { momentAt, movesOf, nextMoveSec, previousMoveSec } from './moment';

const catalogue = shippedCatalogue();
const targets = { tenths: 10, sets: 3, reps: 11 };
const strength = cut(shippedWorkout('strength', 30), catalogue, { fit: STANDARD_FIT, targets });
const hours = CATEGORIES.map((category) =>
  cut(shippedWorkout(category, 60), catalogue, { fit: STANDARD_FIT }),
);

describe('momentAt', () => {
  it("counts the day's reps in step with the coach", () => {
    const { startSec, durationSec, move } = movesOf(strength).find(
      ({ part, reps }) => part === 'main' && reps,
    )!;
    const repAt = (sec: number) => momentAt(strength, startSec + sec).rep;
    expect([repAt(0), repAt(move.repSec! - 1), repAt(move.repSec!), repAt(durationSec - 1)]).toEqual([
      1, 1, 2, 11,
    ]);
  });

  it('has something true to show at every second, the last included', () => {
    fc.assert(
      fc.property(fc.constantFrom(...hours), fc.nat(3600), (timeline, positionSec) => {
        const moment = momentAt(timeline, positionSec);
        const { startSec, durationSec, move } = moment.segment;
        expect(startSec + durationSec - moment.remainingSec).toBe(positionSec);
        expect(moment.remainingSec > 0).toBe(positionSec < 3600);
        expect(move.cues).toContain(moment.formCue);
        expect(moment.moveNumber).toBeGreaterThan(0);
        expect(moment.moveNumber).toBeLessThanOrEqual(moment.movesInRound);
      }),
      { examples: [[hours[0], 3600]] },
    );
  });
});

describe('previous and next', () => {
  const starts = movesOf(strength).map(({ startSec }) => startSec);

  it('next visits every move, skipping rests, and then ends the workout', () => {
    expect(starts.map((sec) => nextMoveSec(strength, sec))).toEqual([
      ...starts.slice(1),
      strength.durationSec,
    ]);
  });

  it('previous starts the move again or, if it has only just begun, goes to the one before', () => {
    expect(previousMoveSec(strength, starts[4] + 10)).toBe(starts[4]);
    expect(previousMoveSec(strength, starts[4] + 1)).toBe(starts[3]);
    expect(previousMoveSec(strength, 1)).toBe(0);
  });
});

describe('captions', () => {
  it('tell a rest from a move, and count the moves of the round', () => {
    const { startSec, move } = strength.segments.filter(
      ({ kind, part, side }) => kind === 'rest' && part === 'main' && !side,
    )[1];
    const resting = momentAt(strength, startSec);
    const moving = momentAt(strength, nextMoveSec(strength, startSec));

    expect(captionsOf(resting)).toEqual({ title: 'Rest and breathe', hint: `Next: ${move.name}` });
    expect(captionsOf(moving)).toEqual({ title: move.name, hint: move.cues[0] });
    expect(placeOf(resting)).toBe(`1 of ${moving.movesInRound} done`);
    expect(placeOf(moving)).toBe(`Move 2 of ${moving.movesInRound}`);
    expect(roundOf(moving.segment)).toBe('Round 1 of 3');
  });

  it('say when to switch sides', () => {
    const yoga = hours[CATEGORIES.indexOf('yoga')];
    const { startSec, move } = yoga.segments.find(({ kind, side }) => kind === 'rest' && side === 'second')!;
    expect(captionsOf(momentAt(yoga, startSec))).toEqual({ title: 'Switch sides', hint: move.name });
  });

  it('say how to get ready', () => {
    expect(preparationFor(catalogue.moveById.get('glute_bridge')!)).toBe('On your back');
    expect(preparationFor(catalogue.moveById.get('seated_band_row')!)).toBe('On a chair, with your band');
  });
});

it('the pieces of the progress bar add up to the workout', () => {
  for (const timeline of [strength, ...hours]) {
    expect(sumOf(chapterLengths(timeline), (sec) => sec)).toBe(timeline.durationSec);
  }
});
