import type { Shortlist } from '@coach/core/plan/shortlist';
import { z } from 'zod';
import type { ChatReply } from './chat';
import { dayName, idsOf } from './prompt';

export interface Fault {
  /** For the log, which holds nothing of her plan. */
  kind: 'cut short' | 'invalid JSON' | 'unknown id' | 'broken rule';
  /** For the model. */
  details: string[];
}

function parseAnswer(text: string): Record<string, unknown> | undefined {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The model's id for each day. One from another day's list may stand, as the rules judge the whole. */
export function readPicks(reply: ChatReply, days: Shortlist[]): string[] | Fault {
  if (reply.cutShort) return { kind: 'cut short', details: ['It was cut short. Leave out all spaces.'] };
  const answer = parseAnswer(reply.text);
  if (!answer) return { kind: 'invalid JSON', details: ['It is not a valid JSON object.'] };

  const offered = new Set<unknown>(days.flatMap(idsOf));
  const details = days
    .map(dayName)
    .filter((day) => !offered.has(answer[day]))
    .map((day) => `${day}: ${JSON.stringify(answer[day] ?? null)} is not one of the listed ids.`);
  return details.length > 0
    ? { kind: 'unknown id', details }
    : days.map((day) => String(answer[dayName(day)]));
}
