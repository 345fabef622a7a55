import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkCatalogueFile } from './check';

const FILM = {
  id: 'sunrise',
  title: 'Café Flow',
  description: '',
  category: 'yoga',
  level: 'beginner',
  durationSec: 900,
  equipment: ['mat', 'dumbbells'],
  tags: ['morning'],
  suits: ['lower_back'],
  thumbUrl: '/media/films/Sunrise%20Flow.jpg',
  streamUrl: '/media/films/Sunrise%20Flow.mp4',
};
const STORE = {
  moves: [{ id: 'squat' }],
  files: ['films', 'films/Sunrise Flow.mp4', 'films\\Sunrise Flow.jpg'],
};

const textOf = (...records: unknown[]) => JSON.stringify(records, null, 2);
const check = (text: string) => checkCatalogueFile(text, STORE);

describe('reads the same', () => {
  test.each([
    ['as written', textOf(FILM)],
    ['saved on Windows', `\ufeff${textOf(FILM).replaceAll('\n', '\r\n')}\r\n`],
    ['saved on a Mac', textOf(FILM).normalize('NFD')],
    ['with other field names', textOf(FILM).replace('"level"', '" Level"').replace('thumbUrl', 'thumb_URL')],
  ])('%s', (_name, text) => {
    expect(check(text)).toEqual({ videos: [FILM] });
  });

  test.each([
    { id: ' sunrise ', title: 'Café\u00a0 Flow\n', description: null },
    { level: 'Beginner ', category: ' YOGA', tags: ['Morning ', ''] },
    { durationSec: ' 900' },
    { equipment: ['Yoga mat', 'Dumbbell', 'dumbells'] },
    { equipment: ['mat, hand weights'] },
    { suits: ['Lower back'] },
    { streamUrl: 'films/sunrise flow.MP4', thumbUrl: '.\\media\\films\\Sunrise Flow.jpg' },
  ])('with %j', (typed) => {
    expect(check(textOf({ ...FILM, ...typed }))).toEqual({ videos: [FILM] });
  });
});

test('a film may be on another host, and need things that we do not know', () => {
  const film = { ...FILM, streamUrl: 'https://cdn.example.com/a.mp4', equipment: ['kettlebell'] };
  expect(check(textOf(film))).toEqual({ videos: [film] });
});

test('a list typed inside one pair of quotes is still a list', () => {
  expect(check(textOf({ ...FILM, tags: ['morning, high impact'], suits: ['knees; wrists'] }))).toEqual({
    videos: [{ ...FILM, tags: ['morning', 'high impact'], suits: ['knees', 'wrists'] }],
  });
});

describe('names the record and field of', () => {
  const SECONDS = 'must be a whole number of seconds from 1 to 14400, such as 900 for 15 minutes';

  test.each([
    [{ level: 'expert' }, 'level: "expert" is not one of beginner, intermediate, advanced'],
    [{ title: undefined }, 'title: is missing'],
    [{ title: '  ' }, 'title: is empty'],
    [{ equipment: 'mat' }, 'equipment: must be a list in square brackets'],
    [{ durationSec: '15:00' }, `durationSec: ${SECONDS}`],
    [{ durationSec: 900_000 }, `durationSec: ${SECONDS}`],
    [{ suit: ['knees'] }, 'suit: is not a field of a record: check its spelling'],
    [{ streamUrl: 'films/lost.mp4' }, 'streamUrl: there is no file "films/lost.mp4" in the media folder'],
    [{ streamUrl: 'films' }, 'streamUrl: there is no file "films" in the media folder'],
    [{ thumbUrl: '../package.json' }, 'thumbUrl: there is no file "../package.json" in the media folder'],
    [{ script: [{ part: 'main', style: 'flow', steps: [['fly', 30]] }] }, 'script: there is no move "fly"'],
  ])('%j', (mistake, problem) => {
    expect(check(textOf(FILM, { ...FILM, id: 'dusk', ...mistake }))).toEqual({
      problems: [`Record 2 ("dusk"), ${problem}`],
    });
  });

  test.each([
    [textOf({ ...FILM, Equipment: [] }), /^Record 1 \("sunrise"\), Equipment: line 21 repeats this field/],
    [textOf(FILM, { ...FILM, id: 'dusk' }).replace(/\s*},\s*{/, ','), /^Record 1 .*, id: line 21 repeats/],
  ])('a field that comes twice (%#)', (text, problem) => {
    expect(check(text)).toEqual({ problems: [expect.stringMatching(problem)] });
  });

  test('every mistake at once', () => {
    expect(check(textOf({ ...FILM, tags: 3 }, 'dusk', { ...FILM, id: 'Sunrise' }))).toEqual({
      problems: [
        'Record 1 ("sunrise"), tags: must be a list in square brackets',
        'Record 2: must be a record in curly brackets',
        'Record 3 ("Sunrise"), id: record 1 has the same id',
      ],
    });
  });

  test.each([
    ['"yoga",', '"yoga"', /^Record 1 \("sunrise"\), \w+: line 7 is not valid JSON: a comma is missing/],
    ['"beginner"', '“beginner”', /^Record 1 \("sunrise"\), level: line 7 .* straight double quotes/],
    ['.mp4"', '.mp4",', /^Record 1 \("sunrise"\): line 21 .* a comma too many/],
    ['/media/films/', 'media\\my\\', /^Record 1 \("sunrise"\), thumbUrl: line 19 .* write \/ in place of \\/],
    ['é', '\ufffd', /^Line 4 .* save the file as UTF-8/],
  ])('bad JSON, with %s typed as %s', (right, wrong, problem) => {
    expect(check(textOf(FILM).replace(right, wrong))).toEqual({ problems: [expect.stringMatching(problem)] });
  });
});

test('a file that is cut short anywhere is never taken for a shorter catalogue', () => {
  const text = textOf(FILM, { ...FILM, id: 'dusk' });
  for (let length = 0; length < text.length; length++) {
    expect(check(text.slice(0, length))).toHaveProperty('problems');
  }
});

test('any value in any field gives videos or a problem that names the record', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(FILM), 'script'), fc.jsonValue(), (field, value) => {
      const checked = check(textOf({ ...FILM, [field]: value }));
      if ('problems' in checked)
        expect(checked.problems[0]).toMatch(new RegExp(`^Record 1.*, ${field}: `, 's'));
      else expect(checked.videos).toHaveLength(1);
    }),
  );
});
