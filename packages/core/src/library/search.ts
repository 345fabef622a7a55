import type { Catalogue } from '../catalogue/catalogue';
import type { Video } from '../catalogue/video';
import { plainWords } from '../catalogue/words';
import { missingEquipment } from '../profile/fit';

/** Each text has a space before every word, so that finding " word" finds the start of a word. */
interface Entry {
  video: Video;
  title: string;
  /** The title, and everything else that its card and tags say. */
  labels: string;
  moves: string[];
  everything: string;
}

const FILLERS = new Set(['a', 'and', 'for', 'my', 'the', 'with', 'workout', 'workouts']);

/** "No jumping" is one word, or it would find jumping jacks. */
const wordsOf = (text: string): string => plainWords(text).replace(/\bno /g, 'no');

/** "Push-up" is also written "pushup". */
function searchable(text: string): string {
  return text.includes('-') ? ` ${wordsOf(text)} ${wordsOf(text.replace(/-/g, ''))}` : ` ${wordsOf(text)}`;
}

function entriesOf({ videos, moves: allMoves }: Catalogue): Entry[] {
  const moveNames = new Map(allMoves.map((move) => [move.id, searchable(move.name)]));
  return videos.map((video) => {
    const { category, level, durationSec, equipment, tags, script = [] } = video;
    const kit = missingEquipment(equipment, []).length > 0 ? equipment : [...equipment, 'no equipment'];
    const title = searchable(video.title);
    const labels =
      title +
      searchable([category, level, `${Math.round(durationSec / 60)} minutes`, ...kit, ...tags].join(' '));
    const moves = [...new Set(script.flatMap((block) => block.steps.map(([id]) => moveNames.get(id) ?? '')))];
    return { video, title, labels, moves, everything: [labels, ...moves].join('') };
  });
}

const indexes = new WeakMap<Catalogue, Entry[]>();

/** Indexes a catalogue once. Call it early, so that her first keystroke need not wait. */
export function prepareSearch(catalogue: Catalogue): readonly Entry[] {
  const entries = indexes.get(catalogue) ?? entriesOf(catalogue);
  indexes.set(catalogue, entries);
  return entries;
}

const singular = (word: string): string => (word.length > 3 ? word.replace(/(ch|sh|ss)es$|s$/, '$1') : word);

/**
 * The videos in which every word of the query starts a word. Matches in the title come first, then those in
 * the labels, then in the name of one move.
 */
export function searchVideos(catalogue: Catalogue, query: string): Video[] {
  const starts = wordsOf(query.replace(/(\d)(min)/gi, '$1 $2'))
    .split(' ')
    .filter((word) => word !== '' && !FILLERS.has(word))
    .map((word) => ` ${singular(word)}`);
  if (starts.length === 0) return catalogue.videos;

  const matches = (text: string): boolean => starts.every((start) => text.includes(start));
  const byTitle: Video[] = [];
  const byLabels: Video[] = [];
  const byMove: Video[] = [];
  const others: Video[] = [];
  for (const { video, title, labels, moves, everything } of prepareSearch(catalogue)) {
    if (!matches(everything)) continue;
    if (matches(labels)) (matches(title) ? byTitle : byLabels).push(video);
    else (starts.length === 1 || moves.some(matches) ? byMove : others).push(video);
  }
  return byTitle.concat(byLabels, byMove, others);
}
