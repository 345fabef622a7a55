import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { shippedWorkout } from '../../test/workouts';
import { isWorkout } from '../catalogue/video';
import { cut } from '../cut/cut';
import { LIMITS, STANDARD_FIT } from '../profile/fit';
import { movesOf } from './moment';
import { narrator } from './narration';

const catalogue = shippedCatalogue();

describe('narrator', () => {
  const timeline = cut(shippedWorkout('strength', 30), catalogue, { fit: STANDARD_FIT });
  const counted = movesOf(timeline).find(({ part, reps }) => part === 'main' && reps)!;

  it('announces every move of any cut, in order and at least 3 seconds ahead', () => {
    const workouts = catalogue.videos.filter(isWorkout);
    fc.assert(
      fc.property(
        fc.nat(workouts.length - 1),
        fc.subarray([...LIMITS]),
        fc.boolean(),
        (index, limits, shorter) => {
          const herCut = cut(workouts[index], catalogue, { fit: { equipment: [], limits }, shorter });
          const speechAt = narrator(herCut);
          const announcements = Array.from({ length: herCut.durationSec }, (_, sec) => sec)
            .flatMap((sec) => speechAt(sec).texts.map((text) => ({ sec, text })))
            .filter(({ text }) => /(First|Next):/.test(text));

          const unannounced = movesOf(herCut).filter(({ move, side, startSec }, i) => {
            const name = side === 'second' ? 'other side' : move.name;
            return !announcements[i]?.text.includes(name) || announcements[i].sec > startSec - 3;
          });
          expect(unannounced.map(({ startSec }) => startSec)).toEqual([]);
        },
      ),
      { numRuns: 40 },
    );
  });

  it('after a seek drops what it was saying and names the move, not the ones skipped', () => {
    const speechAt = narrator(timeline);
    speechAt(0);
    expect(speechAt(counted.startSec)).toEqual({
      interrupts: true,
      texts: [expect.stringContaining(`${counted.move.name}, ${counted.reps} reps`)],
    });
  });

  it('says when the workout is over', () => {
    const speechAt = narrator(timeline);
    const texts = [5, 4, 3, 2, 1].flatMap((leftSec) => speechAt(timeline.durationSec - leftSec).texts);
    expect(texts.at(-1)).toBe('That’s it. Well done.');
  });

  it('does not repeat itself when a live session nudges the video back', () => {
    const speechAt = narrator(timeline);
    speechAt(counted.startSec - 1);
    const texts = [0.1, -0.5, 0.2].flatMap((offset) => speechAt(counted.startSec + offset).texts);
    expect(texts).toEqual([`Begin. ${counted.move.cues[0]}.`]);
  });
});
