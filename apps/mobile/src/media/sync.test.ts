import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { clipPath } from '@coach/core/catalogue/move';
import type { Timeline } from '@coach/core/cut/timeline';
import { downloadOrder, filmOf, thumbnailOf } from '@coach/core/downloads/download-order';
import { stitchParts } from '@coach/core/stitch/stitch-parts';
import { File, Paths } from 'expo-file-system';
import { mediaServices } from '@/adapters/media-services';
import { BadDownloadError, StorageFullError } from '@/services/media';
import { bundledCatalogue } from './bundled-catalogue';
import { catalogueStore, getCatalogue, getCatalogueOrigin } from './catalogue';
import { CACHE_PATH } from './catalogue-updates';
import { downloadStore } from './downloads';
import { fetchFilm } from './film-parts';
import { openMedia, replaceDamagedFiles, syncMedia } from './sync';
import { wipeMedia } from './wipe';

// The phone's adapters run on expo-file-system's own in-memory file system, given a real MD5 and a network.
const SERVER = 'https://coach.example';
const SIGN_IN_PAGE = '<!doctype html><title>Sign in to the Wi-Fi</title>';
const services = mediaServices(SERVER);

const bundled = bundledCatalogue();
const [move] = bundled.moves;
const script = [{ part: 'main', style: 'steady', steps: [[move.id, 60]] }];
const served = {
  ...bundled,
  moves: bundled.moves.slice(0, 6),
  videos: [{ ...bundled.videos[0], title: 'Served', script }],
};
const everyPath = downloadOrder(served).map(({ path }) => path);

const fromStore = (path: string) => new Uint8Array(readFileSync(join(__dirname, '../../../../media', path)));
const onDevice = (path: string) => new File(Paths.document, 'media', path);
const held = () => [...downloadStore.getState().held].filter((path) => path !== CACHE_PATH).sort();

const media = jest.fn<Uint8Array | string, [string]>();
const requested = () => media.mock.calls.map(([path]) => path);

function serveCatalogue(body: string, etag: string) {
  global.fetch = jest.fn((_, { headers }) => {
    const status = headers['If-None-Match'] === etag ? 304 : 200;
    return Promise.resolve({
      status,
      ok: status === 200,
      text: async () => body,
      headers: new Map([['ETag', etag]]),
    });
  });
}

async function relaunch() {
  catalogueStore.setState(catalogueStore.getInitialState());
  downloadStore.setState(downloadStore.getInitialState());
  media.mockReset().mockImplementation(fromStore);
  await openMedia(services);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.spyOn(File.prototype, 'md5', 'get').mockImplementation(function (this: File) {
    return createHash('md5').update(this.bytesSync()).digest('hex');
  });
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, to) => {
    // Android creates the file before it knows whether the download will succeed.
    to.write('half');
    to.write(await Promise.resolve(media(url.replace(`${SERVER}/media/`, ''))));
    return to;
  });
  serveCatalogue(JSON.stringify(served), '"1"');
  await wipeMedia(services);
  await relaunch();
});

describe('the catalogue', () => {
  it('is bundled, then updated, then cached, and is not sent again while its ETag holds', async () => {
    expect(getCatalogue().videos).toHaveLength(bundled.videos.length);
    await syncMedia(services);
    expect([getCatalogueOrigin(), getCatalogue().videos[0].title]).toEqual(['updated', 'Served']);

    await relaunch();
    const cached = getCatalogue();
    expect([getCatalogueOrigin(), cached.videos[0].title]).toEqual(['cached', 'Served']);
    await syncMedia(services);
    expect(getCatalogue()).toBe(cached);
    expect([getCatalogueOrigin(), requested()]).toEqual(['updated', []]);
  });

  it.each([
    ['a web page', SIGN_IN_PAGE],
    ['a truncated body', JSON.stringify(served).slice(0, -20)],
    ['an empty library', JSON.stringify({ ...served, videos: [] })],
    ['a workout without its moves', JSON.stringify({ ...served, moves: [] })],
  ])('and the downloads outlast %s', async (_, body) => {
    await syncMedia(services);
    serveCatalogue(body, '"2"');
    await syncMedia(services);
    expect(getCatalogue().moves).toEqual(served.moves);

    await relaunch();
    expect([getCatalogue().videos[0].title, held()]).toEqual(['Served', everyPath.toSorted()]);
  });

  it('is the bundled one when the cached copy is damaged, until the server answers', async () => {
    await syncMedia(services);
    onDevice(CACHE_PATH).write('{"etag":"\\"1\\"","data":{"vid');
    await relaunch();
    expect(getCatalogueOrigin()).toBe('bundled');
    await syncMedia(services);
    expect(getCatalogueOrigin()).toBe('updated');
  });
});

describe('the download', () => {
  it('fetches every file once, in the fixed order', async () => {
    await Promise.all([syncMedia(services), syncMedia(services)]);
    expect(requested()).toEqual(everyPath);
    expect(downloadStore.getState()).toMatchObject({ problem: null, failures: 0 });
  });

  it('carries on after an interruption, and keeps no half file', async () => {
    media.mockImplementation((path) => {
      if (everyPath.indexOf(path) > 2) throw new Error('The network connection was lost.');
      return fromStore(path);
    });
    await syncMedia(services);
    expect(downloadStore.getState().problem).toBe('network');
    onDevice(`${everyPath[3]}.part`).write('left by a killed app');

    await relaunch();
    expect([held(), onDevice(`${everyPath[3]}.part`).exists]).toEqual([everyPath.slice(0, 3).sort(), false]);
    await syncMedia(services);
    expect(requested()).toEqual(everyPath.slice(3));
  });

  it('does not count a wrong or absent file, nor let it hold up the others', async () => {
    media.mockImplementation((path) => {
      if (path === everyPath[1]) throw new Error('Unable to download a file: response has status: 404');
      return path === everyPath[0] ? fromStore(path).subarray(1) : fromStore(path);
    });
    await syncMedia(services);
    expect([held(), downloadStore.getState().problem]).toEqual([everyPath.slice(2).sort(), 'network']);
  });

  it('says when the phone is full', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    media.mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await syncMedia(services);
    expect(downloadStore.getState().problem).toBe('storage');
  });

  it('prunes what a newer catalogue no longer has', async () => {
    await syncMedia(services);
    const smaller = { ...served, moves: [move] };
    serveCatalogue(JSON.stringify(smaller), '"2"');
    await syncMedia(services);
    await relaunch();
    expect(held()).toEqual(
      downloadOrder(smaller)
        .map(({ path }) => path)
        .sort(),
    );
  });

  it('fetches again what has been damaged on the device', async () => {
    await syncMedia(services);
    await relaunch();
    onDevice(everyPath.at(-1)).write('rot');
    await replaceDamagedFiles(services);
    await syncMedia(services);
    expect(requested()).toEqual(everyPath.slice(-1));
  });

  it('does not take a web page for a thumbnail', async () => {
    media.mockReturnValue(SIGN_IN_PAGE);
    const download = services.mediaFiles.download(
      thumbnailOf(served.videos[0]),
      new AbortController().signal,
    );
    await expect(download).rejects.toThrow(BadDownloadError);
  });
});

describe('a film', () => {
  const film = filmOf({ ...served.videos[0], streamUrl: '/media/films/flow.mp4' });
  const save = () => fetchFilm(services, film, new AbortController().signal, () => {});

  /** Gives the starts of the ranges that were served. */
  function serveFilm(contents: Buffer, breaksAt = Infinity) {
    const starts: number[] = [];
    global.fetch = jest.fn(async (_, { headers }) => {
      const [start, last] = headers.Range.match(/\d+/g).map(Number);
      if (last > breaksAt) throw new Error('The network connection was lost.');
      starts.push(start);
      const range = new Map([['Content-Range', `bytes ${start}-${last}/${contents.length}`]]);
      return { status: 206, headers: range, arrayBuffer: async () => contents.subarray(start, last + 1) };
    });
    return starts;
  }

  beforeEach(async () => {
    serveFilm(Buffer.alloc(4_500_000, 'footage'), 3_000_000);
    await expect(save()).rejects.toThrow('connection was lost');
    await relaunch();
  });

  it.each([
    ['carries on after an interruption', Buffer.alloc(4_500_000, 'footage'), [2_000_000, 4_000_000]],
    ['starts again if it has been replaced', Buffer.alloc(2_500_000, 'retake'), [0, 2_000_000]],
  ])('%s', async (_, contents, fetchedFrom) => {
    const starts = serveFilm(contents);
    await save();
    expect(starts.slice(1)).toEqual(fetchedFrom);
    expect([held(), contents.equals(onDevice(film.path).bytesSync())]).toEqual([[film.path], true]);
  });
});

describe('the stitched file', () => {
  const { loop } = move.take;
  const shots = [loop.frames, loop.frames, 7].map((frames) => ({ clip: loop, frames }));
  const timeline = { segments: [{ shots }] } as Timeline;
  beforeEach(() => syncMedia(services));

  it('is written whole under a new name each time, and goes when it is released', async () => {
    const [first, second] = [
      await services.mediaFiles.stitch(timeline),
      await services.mediaFiles.stitch(timeline),
    ];
    first.release();

    const expected = Buffer.concat(await stitchParts(timeline, (path) => Promise.resolve(fromStore(path))));
    expect(new File(first.uri).exists).toBe(false);
    expect(expected.equals(new File(second.uri).bytesSync())).toBe(true);
  });

  it('is not begun without room for it', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(loop.bytes);
    await expect(services.mediaFiles.stitch(timeline)).rejects.toThrow(StorageFullError);
  });

  it('goes with everything else when her data is deleted', async () => {
    const { uri } = await services.mediaFiles.stitch(timeline);
    await wipeMedia(services);
    expect([new File(uri).exists, onDevice(clipPath(loop)).exists]).toEqual([false, false]);
    expect([await services.mediaFiles.open(), held(), getCatalogueOrigin()]).toEqual([[], [], 'bundled']);
  });
});
