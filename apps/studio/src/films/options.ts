import { parseArgs } from 'node:util';
import { CATEGORIES, LEVELS } from '@coach/core/catalogue/terms';
import { plainWords } from '@coach/core/catalogue/words';
import { LIMITS } from '@coach/core/profile/fit';
import { hashText } from '@coach/core/random';
import { mediaDirOf, typedPath } from '../cli/options';

export const USAGE = `npm run studio -- add-film <file> --title "Sunrise Flow" --category yoga --level beginner
  --category     ${CATEGORIES.join(', ')}
  --level        ${LEVELS.join(', ')}
  --description  what is inside
  --equipment    such as "mat, dumbbells"
  --tags         such as "morning, balance"
  --suits        any of ${LIMITS.join(', ')}
  --id           made from the title, unless given
  --thumb-at     the second that the thumbnail shows: a third of the way in, unless given
  --media        the media folder`;

interface FilmOptions {
  source: string;
  mediaDir: string;
  thumbAt?: string;
  /** The fields of the record that she gives, not yet checked. */
  fields: object;
}

const text = { type: 'string' } as const;
const list = { type: 'string', multiple: true } as const;

function idFrom(title: string): string {
  const words = plainWords(title).match(/[a-z0-9]+/g);
  return words ? words.join('-').slice(0, 60) : `film-${hashText(title).toString(36)}`;
}

/** Null when she asked for help. */
export function readOptions(args: string[]): FilmOptions | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      title: text,
      category: text,
      level: text,
      description: text,
      equipment: list,
      tags: list,
      suits: list,
      id: text,
      'thumb-at': text,
      media: text,
      help: { type: 'boolean' },
    },
  });
  if (values.help) return null;
  const { title, description, category, level } = values;
  if (positionals.length !== 1 || !title || !category || !level) {
    throw new Error(
      `Give one file, a title, a category and a level, in quotes if they have spaces.\n\n${USAGE}`,
    );
  }

  return {
    source: typedPath(positionals[0]),
    mediaDir: mediaDirOf(values.media),
    thumbAt: values['thumb-at'],
    fields: {
      id: values.id ?? idFrom(title),
      title,
      description,
      category,
      level,
      equipment: values.equipment ?? [],
      tags: values.tags ?? [],
      suits: values.suits ?? [],
    },
  };
}
