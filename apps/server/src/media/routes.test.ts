import { createHash } from 'node:crypto';
import { clipPath } from '@coach/core/catalogue/move';
import { shippedCatalogue } from '@coach/core/test/media';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server';

const { videos, moves } = shippedCatalogue();
const [workout] = videos.toSorted((a, b) => a.durationSec - b.durationSec);

const server = await startTestServer();
afterAll(() => server.stop());

async function get(path: string, headers: Record<string, string> = {}, method = 'GET') {
  const response = await fetch(server.url + path, { method, headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
}

const md5 = (bytes: Buffer) => createHash('md5').update(bytes).digest('hex');
const whole = await get(workout.streamUrl);
const size = whole.bytes.length;

describe("a workout's stream", () => {
  test('is an MP4 of the listed length', async () => {
    const input = new Input({ source: new BufferSource(whole.bytes), formats: [MP4] });
    expect(await input.computeDuration()).toBeCloseTo(workout.durationSec);
    expect(whole.headers).toMatchObject({ 'content-type': 'video/mp4', 'accept-ranges': 'bytes' });
  });

  test.each([
    ['0-1', 0, 1],
    ['1000-700000', 1000, 700_000],
    [`${size - 300_000}-`, size - 300_000, size - 1],
    ['-10', size - 10, size - 1],
    [`${size - 1}-${size * 2}`, size - 1, size - 1],
  ])('gives the bytes of range %#', async (range, first, last) => {
    const { status, headers, bytes } = await get(workout.streamUrl, { range: `bytes=${range}` });
    expect([status, headers['content-range']]).toEqual([206, `bytes ${first}-${last}/${size}`]);
    expect(md5(bytes)).toBe(md5(whole.bytes.subarray(first, last + 1)));
  });

  test.each<[string, Record<string, string>, number]>([
    ['a range past its end', { range: `bytes=${size}-` }, 416],
    ['a range that makes no sense', { range: 'minutes=1-2' }, 200],
    ['a resumed download', { range: 'bytes=0-1', 'if-range': whole.headers.etag }, 206],
    ['a resumed download of an older cut', { range: 'bytes=0-1', 'if-range': '"older"' }, 200],
    ['a copy that is still good', { 'if-none-match': whole.headers.etag }, 304],
  ])('answers %s', async (_name, headers, status) => {
    expect((await get(workout.streamUrl, headers, 'HEAD')).status).toBe(status);
  });

  test('tells its size without being sent', async () => {
    expect((await get(workout.streamUrl, {}, 'HEAD')).headers['content-length']).toBe(String(size));
  });
});

test('a clip is cached for good', async () => {
  const clip = moves[0].take.loop;
  const { headers, bytes } = await get(`/media/${clipPath(clip)}`);
  expect(md5(bytes)).toBe(clip.md5);
  expect(headers['cache-control']).toContain('immutable');
});

test("a move's still is found by its id, and so may change", async () => {
  const { headers, bytes } = await get(`/media/moves/${moves[0].id}.webp`);
  expect(md5(bytes)).toBe(moves[0].still.md5);
  expect(headers).toMatchObject({ 'content-type': 'image/webp', 'cache-control': 'public, no-cache' });
});

test.each(['/media/workouts/nothing.mp4', '/media/moves/nothing.webp', '/media/..%2fpackage.json'])(
  '%s is not found',
  async (path) => {
    expect((await get(path)).status).toBe(404);
  },
);
