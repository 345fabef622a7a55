import { parseTypedNumber } from '../typed-number';
import type { LogAnswer } from './log';
import { amountIn, inKilograms, type Unit, type Weight } from './weight';

const MOST_REPS = 9999;
const HEAVIEST: Record<Unit, number> = { kg: 450, lb: 999 };
const LONGEST_NOTES = 1000;

/** The log form as it stands, with numbers still as she typed them. */
export interface LogDraft {
  completed: boolean;
  effort: number | undefined;
  reps: string;
  weight: string;
  notes: string;
}

export interface ReadDraft {
  /** Absent until she has chosen an effort and no field has a problem. */
  answer?: LogAnswer;
  problems: { reps?: string; weight?: string; notes?: string };
}

interface Reading<T> {
  value?: T;
  problem?: string;
}

export function draftOf(answer: Partial<LogAnswer>, unit: Unit): LogDraft {
  return {
    completed: answer.completed ?? true,
    effort: answer.effort,
    reps: answer.reps?.toString() ?? '',
    weight: answer.weight ? String(amountIn(answer.weight, unit)) : '',
    notes: answer.notes ?? '',
  };
}

function readReps(text: string): Reading<number> {
  if (text.trim() === '') return {};
  const typed = parseTypedNumber(text);
  if ('value' in typed && Number.isInteger(typed.value) && typed.value <= MOST_REPS) return typed;
  return { problem: `Enter a whole number up to ${MOST_REPS}.` };
}

function readWeight(text: string, shownUnit: Unit, saved: Weight | undefined): Reading<Weight> {
  if (text.trim() === '') return {};
  const suffix = /(kg|lb)s?\s*$/i.exec(text);
  const unit = (suffix?.[1]?.toLowerCase() as Unit | undefined) ?? shownUnit;
  const typed = parseTypedNumber(text.slice(0, suffix?.index));
  if ('problem' in typed) {
    const isAmbiguous = typed.problem === 'ambiguous';
    return {
      problem: isAmbiguous ? 'Use two decimals at most, such as 1.25.' : 'Enter a number, such as 7.5.',
    };
  }
  // A figure that she has only seen converted, and left alone, keeps what she first typed.
  if (saved && amountIn(saved, unit) === typed.value) return { value: saved };
  if (typed.value > HEAVIEST[unit]) return { problem: `Enter up to ${HEAVIEST[unit]} ${unit}.` };
  return { value: { amount: typed.value, unit } };
}

function readNotes(text: string): Reading<string> {
  const notes = text.trim();
  if (notes.length <= LONGEST_NOTES) return { value: notes || undefined };
  return { problem: `Notes hold ${LONGEST_NOTES} characters, and these have ${notes.length}.` };
}

export function readDraft(draft: LogDraft, unit: Unit, savedWeight?: Weight): ReadDraft {
  const reps = readReps(draft.reps);
  const weight = readWeight(draft.weight, unit, savedWeight);
  const notes = readNotes(draft.notes);
  const problems = { reps: reps.problem, weight: weight.problem, notes: notes.problem };
  if (draft.effort === undefined || Object.values(problems).some(Boolean)) return { problems };
  return {
    problems,
    answer: {
      completed: draft.completed,
      effort: draft.effort,
      reps: reps.value,
      weight: weight.value,
      weightKg: weight.value && inKilograms(weight.value),
      notes: notes.value,
    },
  };
}
