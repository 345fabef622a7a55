import type { YogaPhase } from '../catalogue/script';
import { isDemanding, type Category } from '../catalogue/terms';
import { isOnFloor } from '../workout/posture';
import type { Segment, Timeline } from './timeline';

/** A stretch of her cut, as a list of moves shows it. */
export interface Passage {
  title: string;
  rounds: number;
  /** One round, with the first side standing for both. */
  moves: Segment[];
}

const PHASE_TITLES: Partial<Record<YogaPhase, string>> = {
  standing: 'Standing poses',
  peak: 'The peak',
  floor: 'Winding down',
};

function titleOf({ part, phase, move }: Segment, category: Category): string {
  if (part !== 'main') return part === 'warmup' ? 'Warm-up' : 'Cool-down';
  if (isDemanding(category)) return 'Circuit';
  return (phase && PHASE_TITLES[phase]) ?? (isOnFloor(move) ? 'On the mat' : 'Stretches');
}

/** Passages that would share a title are numbered. */
export function outlineOf({ segments }: Timeline, category: Category): Passage[] {
  const passages = new Map<string | number, Passage>();
  for (const segment of segments) {
    if (segment.kind === 'rest' || segment.round > 1 || segment.side === 'second') continue;
    const key = segment.part === 'main' ? segment.block : segment.part;
    const passage = passages.get(key) ?? {
      title: titleOf(segment, category),
      rounds: segment.rounds,
      moves: [],
    };
    passages.set(key, { ...passage, moves: [...passage.moves, segment] });
  }
  return [...passages.values()].map((passage, _, all) => {
    const namesakes = all.filter(({ title }) => title === passage.title);
    return namesakes.length > 1
      ? { ...passage, title: `${passage.title} ${namesakes.indexOf(passage) + 1}` }
      : passage;
  });
}
