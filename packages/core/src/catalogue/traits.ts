import { clamp, sumOf } from '../numbers';
import { remembered } from '../remembered';
import { blocksOf, isMain, mainMoves, type Block } from '../workout/blocks';
import { slotSec, slotsOf } from '../workout/slots';
import type { MoveFacts } from './move';
import { levelRank, type Category, type Level } from './terms';
import type { Video } from './video';
import { plainWords } from './words';

const REGIONS = ['upper', 'lower', 'core'] as const;
export type Region = (typeof REGIONS)[number];

/** What planners need to know about a video. */
export interface Traits {
  /** What a strength workout trains. Other categories have none. */
  regions: Region[];
  highImpact: boolean;
  cardioStyle?: 'steady' | 'intervals';
  /** The sets and reps that an animated strength workout plays at a factor of 1.0. */
  baseline?: { sets: number; reps: number };
  mainMoveIds: string[];
  balance: boolean;
  pelvicFloor: boolean;
  /** How hard a minute of the main part is, from 1 to 10. It ranks workouts and measures nothing. */
  effort: number;
}

const REGION_TAGS: Record<Region, string> = { upper: 'upper body', lower: 'lower body', core: 'core' };
const BEGINNER_EFFORT: Record<Category, number> = { stretching: 1, yoga: 2, cardio: 4, strength: 5 };
const EFFORT_PER_LEVEL = 1.5;
const EFFORT_OF_JUMPS = 2;
/** She goes faster when she knows that a rest is coming. */
const INTERVAL_PACE = 1.7;

function effortOf({ category, level }: { category: Category; level: Level }, jumps: boolean): number {
  return BEGINNER_EFFORT[category] + EFFORT_PER_LEVEL * levelRank(level) + (jumps ? EFFORT_OF_JUMPS : 0);
}

function meanEffort(blocks: Block[]): number {
  const slots = slotsOf(blocks.filter(isMain));
  const total = sumOf(slots, ({ block, step: { move, sec } }) => {
    const pace = block.style === 'intervals' ? INTERVAL_PACE : 1;
    return sec * pace * effortOf(move, move.impact === 'high');
  });
  return clamp(Math.round((10 * total) / sumOf(slots, slotSec)) / 10, 1, 10);
}

/** The pelvic floor can be trained every day, so it belongs to no region. */
export function regionsOf(moves: readonly MoveFacts[]): Region[] {
  const focuses = moves.filter((move) => move.pattern !== 'pelvic_floor').map((move) => move.focus);
  return REGIONS.filter((region) => focuses.includes(region) || focuses.includes('full'));
}

function scriptedTraits({ category }: Video, blocks: Block[]): Traits {
  const moves = mainMoves(blocks);
  const sets = blocks.find((block) => block.style === 'sets');
  const style = blocks.some((block) => block.style === 'intervals') ? 'intervals' : 'steady';
  return {
    regions: category === 'strength' ? regionsOf(moves) : [],
    highImpact: moves.some((move) => move.impact === 'high'),
    cardioStyle: category === 'cardio' ? style : undefined,
    baseline: sets?.reps ? { sets: sets.rounds, reps: sets.reps } : undefined,
    mainMoveIds: moves.map((move) => move.id),
    balance: moves.some((move) => move.balance),
    pelvicFloor: blocks.some((block) => block.steps.some((step) => step.move.pattern === 'pelvic_floor')),
    effort: meanEffort(blocks),
  };
}

function filmedTraits(video: Video): Traits {
  const tags = new Set(video.tags.map(plainWords));
  const tagged = REGIONS.filter((region) => tags.has(REGION_TAGS[region]));
  const regions = tagged.length === 0 || tags.has('full body') ? [...REGIONS] : tagged;
  const style = tags.has('intervals') ? 'intervals' : 'steady';
  return {
    regions: video.category === 'strength' ? regions : [],
    highImpact: tags.has('high impact'),
    cardioStyle: video.category === 'cardio' ? style : undefined,
    mainMoveIds: [],
    balance: tags.has('balance'),
    pelvicFloor: tags.has('pelvic floor'),
    effort: effortOf(video, tags.has('high impact')),
  };
}

const known = new WeakMap<Video, Traits>();

/** An animated workout's traits come from its moves, and a filmed video's from its editor's tags. */
export function traitsOf(video: Video, moveById: ReadonlyMap<string, MoveFacts>): Traits {
  return remembered(known, video, ({ script }) =>
    script ? scriptedTraits(video, blocksOf(script, moveById)) : filmedTraits(video),
  );
}
