import type { Catalogue } from '../catalogue/catalogue';
import type { Category, Level } from '../catalogue/terms';
import type { Video } from '../catalogue/video';
import { suitabilityOf } from '../cut/suitability';
import type { Fit } from '../profile/fit';
import { withStillsApart } from './covers';
import type { LengthOf } from './lengths';
import { searchVideos } from './search';

export const DURATION_BANDS = ['under_20', '20_to_39', '40_and_over'] as const;
export type DurationBand = (typeof DURATION_BANDS)[number];

export interface Filters {
  query: string;
  /** Any of these. None means all. */
  categories: Category[];
  duration?: DurationBand;
  level?: Level;
  /** Only what needs no equipment that she lacks, and few swaps for her limits. */
  suitsHer?: boolean;
}

export const NO_FILTERS: Filters = { query: '', categories: [] };

export function isFiltering({ query, categories, duration, level, suitsHer }: Filters): boolean {
  return query.trim() !== '' || categories.length > 0 || Boolean(duration ?? level ?? suitsHer);
}

/** By the whole minutes that a card shows, so that "20 min" is never under 20. */
function bandOf(lengthSec: number): DurationBand {
  const minutes = Math.round(lengthSec / 60);
  if (minutes < 20) return 'under_20';
  return minutes < 40 ? '20_to_39' : '40_and_over';
}

export function filterVideos(catalogue: Catalogue, filters: Filters, fit: Fit, lengthOf: LengthOf): Video[] {
  const { query, categories, duration, level, suitsHer } = filters;
  const videos = searchVideos(catalogue, query).filter(
    (video) =>
      (categories.length === 0 || categories.includes(video.category)) &&
      (!level || video.level === level) &&
      (!duration || bandOf(lengthOf(video)) === duration) &&
      (!suitsHer || suitabilityOf(video, catalogue.moveById, fit).suits),
  );
  return withStillsApart(videos, catalogue.moveById);
}
