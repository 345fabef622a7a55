import type { CatalogueData } from '../catalogue/catalogue';
import { clipPath, clipsOfMove, stillPath, type Clip, type Move, type Still } from '../catalogue/move';
import { isWorkout, type Video } from '../catalogue/video';
import { sumOf } from '../numbers';
import { hashText } from '../random';

export interface Download {
  url: string;
  /** Where the device keeps it. */
  path: string;
  /** Unknown, like `bytes`, for a film and its thumbnail. */
  md5?: string;
  bytes?: number;
}

const fromStore = (path: string, { md5, bytes }: Still | Clip): Download => ({
  url: `/media/${path}`,
  path,
  md5,
  bytes,
});

/** An editor's address may hold any character, so the device names her file by a hash of it. */
const nameFor = (url: string): string => `${hashText(url).toString(36)}-${url.replace(/\W/g, '').slice(-32)}`;

export const thumbnailOf = ({ thumbUrl: url }: Video): Download => ({
  url,
  path: `thumbnails/${nameFor(url)}`,
});

export const filmOf = ({ streamUrl: url }: Video): Download => ({ url, path: `films/${nameFor(url)}.mp4` });

export const filmsOf = (videos: readonly Video[]): Video[] => videos.filter((video) => !isWorkout(video));

function mostUsedFirst({ moves, videos }: CatalogueData): Move[] {
  const uses = new Map<string, number>();
  for (const { steps } of videos.flatMap((video) => video.script ?? [])) {
    for (const [moveId] of steps) uses.set(moveId, (uses.get(moveId) ?? 0) + 1);
  }
  const usesOf = (move: Move): number => uses.get(move.id) ?? 0;
  return [...moves].sort((a, b) => usesOf(b) - usesOf(a) || (a.id < b.id ? -1 : 1));
}

/**
 * Every picture, then every clip. The order follows from the catalogue alone: a phone that fetched only
 * her clips, or hers first, would tell the server that she is pregnant.
 */
export function downloadOrder(catalogue: CatalogueData): Download[] {
  const moves = mostUsedFirst(catalogue);
  const { standing, floor, chair } = catalogue.rests;
  const files = [
    ...moves.map(({ still }) => fromStore(stillPath(still), still)),
    ...filmsOf(catalogue.videos).map(thumbnailOf),
    ...[standing, floor, chair, ...moves.flatMap(clipsOfMove)].map((clip) => fromStore(clipPath(clip), clip)),
  ];
  return [...new Map(files.map((file) => [file.path, file])).values()];
}

const FILES_AT_ONCE = 5;

/** Groups files to fetch together, in order. Pictures never wait in a batch with clips, which are far bigger. */
export function inBatches(files: readonly Download[]): Download[][] {
  const isClip = ({ path }: Download): boolean => path.endsWith('.mp4');
  return [files.filter((file) => !isClip(file)), files.filter(isClip)].flatMap((kind) =>
    kind.flatMap((_, i) => (i % FILES_AT_ONCE === 0 ? [kind.slice(i, i + FILES_AT_ONCE)] : [])),
  );
}

/** How far the download has come, from 0 to 1, towards the last of `wanted` (by default, of everything). */
export function downloadedShare(
  order: readonly Download[],
  held: ReadonlySet<string>,
  wanted?: readonly string[],
): number {
  const paths = order.map((file) => file.path);
  const queue = wanted ? order.slice(0, Math.max(...wanted.map((path) => paths.indexOf(path))) + 1) : order;
  const total = sumOf(queue, (file) => file.bytes ?? 0);
  return total === 0 ? 1 : sumOf(queue, (file) => (held.has(file.path) ? (file.bytes ?? 0) : 0)) / total;
}
