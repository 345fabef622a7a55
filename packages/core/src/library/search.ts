import type { Catalogue } from '../catalogue/catalogue';
import type { Video } from '../catalogue/video';
import { searchIndexOf, searchWords, type Phrase } from './search-index';

/** Each word of a query is one bit of a number. */
const MOST_WORDS = 30;

const FILLERS = new Set(['a', 'and', 'for', 'my', 'the', 'with', 'workout', 'workouts']);

const singular = (word: string): string => (word.length > 3 ? word.replace(/(ch|sh|ss)es$|s$/, '$1') : word);

function wordStartsIn(query: string): string[] {
  const words = searchWords(query.replace(/(\d)(min)/gi, '$1 $2')).split(' ');
  return words
    .filter((word) => word !== '' && !FILLERS.has(word))
    .map((word) => ` ${singular(word)}`)
    .slice(0, MOST_WORDS);
}

/**
 * The videos in which every word of the query starts some word. Those with all of it in the title come first,
 * then in one label, then spread over the two, then in one move's name, and last those with it scattered.
 */
export function searchVideos(catalogue: Catalogue, query: string): Video[] {
  const { videos } = catalogue;
  const starts = wordStartsIn(query);
  if (starts.length === 0) return videos;

  const everyWord = 2 ** starts.length - 1;
  const wordsFound = new Int32Array(videos.length);
  const isListed = new Uint8Array(videos.length);
  const results: Video[] = [];

  function list(place: number): void {
    const video = videos[place];
    if (video && !isListed[place]) results.push(video);
    isListed[place] = 1;
  }

  function lookIn(phrases: Phrase[]): void {
    for (const phrase of phrases) {
      const words = starts.reduce(
        (bits, start, index) => (phrase.text.includes(start) ? bits | (1 << index) : bits),
        0,
      );
      if (words === 0) continue;
      for (const place of phrase.videos) {
        wordsFound[place] = (wordsFound[place] ?? 0) | words;
        if (words === everyWord) list(place);
      }
    }
  }
  const addComplete = (): void => wordsFound.forEach((words, place) => words === everyWord && list(place));

  const { titles, labels, moves } = searchIndexOf(catalogue);
  lookIn(titles);
  lookIn(labels);
  addComplete();
  lookIn(moves);
  addComplete();
  return results;
}
