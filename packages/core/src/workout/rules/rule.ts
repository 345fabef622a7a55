import type { Category, Level } from '../../catalogue/terms';
import type { Block } from '../blocks';
import type { Slot } from '../slots';

/** A workout laid out for judging. */
export interface Layout {
  category: Category;
  level: Level;
  durationSec: number;
  blocks: Block[];
  slots: Slot[];
  mainSlots: Slot[];
}

/** Yields a sentence for each way in which a workout breaks it. */
export type Rule = (layout: Layout) => Iterable<string>;
