import type { Catalogue } from '../catalogue/catalogue';
import type { Video } from '../catalogue/video';
import { plainWords } from '../catalogue/words';
import { missingEquipment } from '../profile/fit';
import { remembered } from '../remembered';

/** A title, label or move name, and the videos that have it. */
export interface Phrase {
  /** With a space before every word, so that finding " word" finds the start of a word. */
  text: string;
  /** Places in the catalogue's list. */
  videos: number[];
}

type SearchIndex = Record<'titles' | 'labels' | 'moves', Phrase[]>;

/** "No jumping" is one word, or it would find jumping jacks. */
export const searchWords = (text: string): string => plainWords(text).replace(/\bno /g, 'no');

/** "Push-up" is also written "pushup". */
function searchable(text: string): string {
  const spellings = text.includes('-') ? [text, text.replace(/-/g, '')] : [text];
  return ` ${spellings.map(searchWords).join(' ')}`;
}

function labelsOf({ category, level, durationSec, equipment, tags }: Video): string[] {
  const labels = [category, level, `${Math.round(durationSec / 60)} minutes`, ...equipment, ...tags];
  return missingEquipment(equipment, []).length > 0 ? labels : [...labels, 'no equipment'];
}

function build({ videos, moveById }: Catalogue): SearchIndex {
  const titles = new Map<string, Phrase>();
  const labels = new Map<string, Phrase>();
  const moves = new Map<string, Phrase>();
  function note(phrases: Map<string, Phrase>, text: string, place: number): void {
    const phrase = phrases.get(text);
    if (phrase) phrase.videos.push(place);
    else phrases.set(text, { text: searchable(text), videos: [place] });
  }

  videos.forEach((video, place) => {
    note(titles, video.title, place);
    for (const label of labelsOf(video)) note(labels, label, place);
    for (const { steps } of video.script ?? []) {
      for (const [id] of steps) note(moves, moveById.get(id)?.name ?? '', place);
    }
  });
  return { titles: [...titles.values()], labels: [...labels.values()], moves: [...moves.values()] };
}

const indexes = new WeakMap<Catalogue, SearchIndex>();

/** Built once for a catalogue. Ask for it early, so that her first keystroke need not wait. */
export function searchIndexOf(catalogue: Catalogue): SearchIndex {
  return remembered(indexes, catalogue, build);
}
