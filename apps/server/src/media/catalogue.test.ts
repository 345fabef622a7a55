import { catalogueDataSchema } from '@coach/core/catalogue/schemas';
import { beforeEach, expect, test, vi } from 'vitest';
import { call } from '../../test/client';
import { FILM, FILM_BYTES } from '../../test/media-store';
import { serverForFile } from '../../test/suite';
import { openCatalogueStore } from './catalogue-store';

const { url, media } = await serverForFile();

const DUSK = { ...FILM, id: 'dusk', title: 'Dusk' };
const save = (...records: object[]) => media.write('catalogue.json', JSON.stringify(records));
const served = async () => catalogueDataSchema.parse((await call(url, 'GET /v1/catalogue')).body).videos;
const isUpToDate = async () => ((await call(url, 'GET /health')).body as { catalogue: boolean }).catalogue;

beforeEach(async () => {
  await save(FILM);
  await served();
});

test('the catalogue is compressed, and sent again only once it has changed', async () => {
  const { headers } = await fetch(`${url}/v1/catalogue`, { headers: { 'accept-encoding': 'gzip' } });
  expect(headers.get('content-encoding')).toBe('gzip');
  const askAgain = () =>
    call(url, 'GET /v1/catalogue', { headers: { 'if-none-match': `${headers.get('etag')}` } });
  expect(await askAgain()).toEqual({ status: 304 });
  await save(FILM, DUSK);
  expect(await askAgain()).toMatchObject({ status: 200, body: { videos: [FILM, DUSK] } });
});

test.each([
  ['an unknown level', JSON.stringify([{ ...DUSK, level: 'expert' }])],
  ['a duplicate id', JSON.stringify([DUSK, DUSK])],
  ['bad JSON', JSON.stringify([DUSK]).slice(0, -9)],
  ['nothing', ''],
])('the last good catalogue stays in service while the file has %s in it', async (_name, text) => {
  await media.write('catalogue.json', text);
  expect([await served(), await isUpToDate()]).toEqual([[FILM], false]);
  await save(DUSK);
  expect([await served(), await isUpToDate()]).toEqual([[DUSK], true]);
});

test('a record whose film is copied in later appears then, and streams by Range', async () => {
  await save(FILM, { ...DUSK, streamUrl: 'films/dusk & café #2.mp4' });
  expect(await served()).toEqual([FILM]);
  await media.write('films/Dusk & Café #2.mp4', FILM_BYTES);

  const [, { streamUrl }] = await served();
  const response = await fetch(url + streamUrl, { headers: { range: 'bytes=2-4' } });
  expect([response.status, await response.text()]).toEqual([206, '234']);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'video/mp4',
    'cache-control': 'public, no-cache',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('a mistake found at the start is logged once, and mending it needs no restart', async () => {
  const log = { info: vi.fn(), error: vi.fn() };
  await save({ ...FILM, level: 'expert' });
  const store = await openCatalogueStore(media.dir, log);
  await expect(store.current()).rejects.toThrow('The catalogue is unavailable');
  expect(log.error).toHaveBeenCalledExactlyOnceWith(
    {
      problems: ['Record 1 ("sunrise-flow"), level: "expert" is not one of beginner, intermediate, advanced'],
    },
    expect.any(String),
  );
  await save(FILM);
  expect((await store.current()).catalogue.videos).toEqual([FILM]);
});
