import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEDIA_DIR } from '@coach/core/test/media';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { catalogueFileIn, checkedVideos, readRecords } from '../catalogue-file';
import { run as checkCatalogue } from './check-command';
import { run } from './command';

const scratch = mkdtempSync(join(tmpdir(), 'coach-films-'));
afterAll(() => rmSync(scratch, { recursive: true }));
const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);

function shoot(name: string, settings: string) {
  execFileSync('ffmpeg', ['-v', 'error', ...settings.split(' '), name], { cwd: scratch });
  return join(scratch, name);
}

const picture = (size: string, seconds = 3) => `-f lavfi -i testsrc=s=${size}:r=10:d=${seconds}`;
const FOOTAGE = shoot(
  "Zoë's flow 100%.mov",
  `${picture('321x181')} -f lavfi -i sine=d=3 -c:v mjpeg -c:a pcm_s16le -metadata location=+51.5074-000.1278/`,
);

const TYPED_BY_HAND = {
  ID: 'desk-break',
  title: 'Desk Break ',
  category: 'Stretching',
  level: 'Beginner',
  durationSec: 300,
  equipment: [],
  tags: [],
  thumbUrl: 'https://cdn.example.com/desk.jpg',
  streamUrl: 'https://cdn.example.com/desk.mp4',
};

let media: string;
beforeEach(() => {
  media = mkdtempSync(join(scratch, 'media-'));
  copyFileSync(join(MEDIA_DIR, 'moves.json'), join(media, 'moves.json'));
  writeFileSync(catalogueFileIn(media), `\ufeff${JSON.stringify([TYPED_BY_HAND])}\r\n`);
});

const addFilm = (file: string, ...more: string[]) =>
  run([file, '--media', media, '--title', 'Café Flow', '--category', 'Yoga', '--level', 'beginner', ...more]);
const fileAt = (url: string) => readFileSync(join(media, url.replace('/media/', '')));

async function addedFilm() {
  const record = checkedVideos(media)[1];
  const bytes = fileAt(record.streamUrl);
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  return {
    record,
    bytes,
    video: await input.getPrimaryVideoTrack(),
    audio: await input.getPrimaryAudioTrack(),
  };
}

test('converts, measures and lists a film, and leaves her other records alone', async () => {
  await addFilm(FOOTAGE, '--equipment', 'Yoga mat, Dumbbell', '--suits', 'Lower back', '--suits', 'knees');
  const { record, bytes, video, audio } = await addedFilm();

  expect(record).toMatchObject({
    id: 'cafe-flow',
    title: 'Café Flow',
    category: 'yoga',
    durationSec: 3,
    equipment: ['mat', 'dumbbells'],
    suits: ['lower_back', 'knees'],
  });
  expect([video?.codec, video?.displayWidth, video?.displayHeight, audio?.codec]).toEqual([
    'avc',
    320,
    180,
    'aac',
  ]);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  expect([bytes.includes('loci'), bytes.includes('+51.5074')]).toEqual([false, false]);
  expect(fileAt(record.thumbUrl).toString('hex', 0, 2)).toBe('ffd8');
  expect(readRecords(catalogueFileIn(media))).toEqual([TYPED_BY_HAND, record]);

  checkCatalogue(['--media', media]);
  expect(printed).toHaveBeenLastCalledWith('No mistakes: 0 animated, 2 filmed.');
});

test('brings silent, tall HDR footage within full HD and standard colour', async () => {
  const hdr =
    '-c:v ffv1 -pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc';
  await addFilm(shoot('tall.mkv', `${picture('200x3840', 1)} ${hdr}`));
  const { video } = await addedFilm();
  expect([video?.displayWidth, video?.displayHeight]).toEqual([100, 1920]);
  expect(await video?.getColorSpace()).toMatchObject({ transfer: 'bt709' });
});

function halfCopied() {
  const whole = shoot('half.mp4', `${picture('160x90', 10)} -c:v mjpeg -movflags +faststart`);
  const bytes = readFileSync(whole);
  writeFileSync(whole, bytes.subarray(0, bytes.length / 2));
  return whole;
}

test.each([
  ['an unknown level', () => addFilm(FOOTAGE, '--level', 'easy'), 'level: "easy" is not one of beginner'],
  ['an id in use', () => addFilm(FOOTAGE, '--id', 'Desk-Break'), 'id: record 1 has the same id'],
  ['a thumbnail after the end', () => addFilm(FOOTAGE, '--thumb-at', '60'), 'from 0 to 2'],
  ['a title without quotes', () => addFilm(FOOTAGE, '--title', 'Evening', 'Flow'), 'in quotes'],
  ['a missing file', () => addFilm(join(scratch, 'lost.mp4')), 'No such file'],
  ['a file of another kind', () => addFilm(catalogueFileIn(media)), /no video|could not be read/],
  ['sound alone', () => addFilm(shoot('song.wav', '-f lavfi -i sine=d=2')), 'There is no video'],
  ['a half-copied file', () => addFilm(halfCopied()), 'breaks off'],
])('refuses %s and changes nothing', async (_name, add, message) => {
  await expect(add()).rejects.toThrow(message);
  expect(readdirSync(media).sort()).toEqual(['catalogue.json', 'moves.json']);
  expect(readRecords(catalogueFileIn(media))).toEqual([TYPED_BY_HAND]);
});
