import type { FastifyBaseLogger } from 'fastify';
import { oneAtATime } from '../one-at-a-time';

/** Reading more rows at once would hold up the relay. */
const IDS_A_REVIEW = 20;

export type Review = (ids: Iterable<string>) => Promise<void>;

/** Runs reviews in turn, so that an older reading of a row never follows a newer one. */
export function inTurn(review: (ids: string[]) => Promise<void>, log: FastifyBaseLogger): Review {
  const due = new Set<string>();

  const reviewAllDue = oneAtATime(async () => {
    const ids = [...due];
    due.clear();
    try {
      while (ids.length > 0) await review(ids.splice(0, IDS_A_REVIEW));
    } catch (err) {
      log.warn({ err }, 'Open sockets were not checked against the database');
    }
  });

  return (ids) => {
    for (const id of ids) due.add(id);
    return reviewAllDue();
  };
}
