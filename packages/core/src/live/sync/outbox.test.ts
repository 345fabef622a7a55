import { expect, test } from 'vitest';
import { acknowledged, overdue, posted, type Letter, type Outbox } from './outbox';

const rep = (id: number): Letter => ({ type: 'rep', count: id, id });

function wait(
  outbox: Outbox,
  seconds: number,
  eachSecond: (outbox: Outbox, second: number) => Outbox = (same) => same,
) {
  const resent = [];
  for (let second = 1; second <= seconds; second++) {
    const step = overdue(eachSecond(outbox, second), second * 1000);
    if (step.lost) return { resent, lostAt: second };
    outbox = step.outbox;
    resent.push(...step.resend);
  }
  return { resent };
}

test('an unanswered letter is sent three more times and then counts as lost', () => {
  expect(wait(posted([], rep(1), 0), 10)).toEqual({ resent: [rep(1), rep(1), rep(1)], lostAt: 4 });
});

test('an acknowledged letter is not sent again', () => {
  expect(wait(acknowledged(posted([], rep(1), 0), 1), 10)).toEqual({ resent: [] });
});

test('only the latest of each kind is retried', () => {
  const pause: Letter = { type: 'cmd', action: 'pause', positionSec: 60, sentAt: 0, id: 2 };
  const outbox = [rep(1), pause, rep(3)].reduce<Outbox>((box, letter) => posted(box, letter, 0), []);
  expect(wait(outbox, 1).resent).toEqual([pause, rep(3)]);
});

test('steady tapping does not hide a dead connection', () => {
  const tap = (outbox: Outbox, second: number) => posted(outbox, rep(second + 1), second * 1000 - 1);
  expect(wait(posted([], rep(1), 0), 10, tap).lostAt).toBe(4);
});
