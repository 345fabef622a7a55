import { describe, expect, it } from 'vitest';
import { shippedCatalogue } from '../../test/media';
import { clipPath, clipsOfMove, stillPath } from '../catalogue/move';
import type { Script } from '../catalogue/script';
import { seededRandom, shuffled } from '../random';
import { downloadedShare, downloadOrder, filmOf, thumbnailOf } from './download-order';

const catalogue = shippedCatalogue();
const film = {
  ...catalogue.videos[0],
  script: undefined,
  thumbUrl: '/media/films/a.jpg',
  streamUrl: '/media/films/a.mp4',
};

describe('downloadOrder', () => {
  it('holds each still and thumbnail, then each clip, and no film', () => {
    const paths = downloadOrder({ ...catalogue, videos: [film] }).map(({ path }) => path);
    const stills = catalogue.moves.map(({ still }) => stillPath(still));
    const clips = [...Object.values(catalogue.rests), ...catalogue.moves.flatMap(clipsOfMove)].map(clipPath);

    expect(paths.toSorted()).toEqual([...new Set([...stills, thumbnailOf(film).path, ...clips])].sort());
    expect([...new Set(paths.map((path) => path.split('/')[0]))]).toEqual(['stills', 'thumbnails', 'clips']);
  });

  it('puts the most used move first', () => {
    const move = catalogue.moves.at(-1)!;
    const script: Script = [{ part: 'main', style: 'steady', steps: [[move.id, 30]] }];
    expect(downloadOrder({ ...catalogue, videos: [{ ...film, script }] })[0].path).toBe(
      stillPath(move.still),
    );
  });

  it('does not depend on how the catalogue is sorted', () => {
    const [moves, videos] = [
      shuffled(catalogue.moves, seededRandom(1)),
      shuffled(catalogue.videos, seededRandom(2)),
    ];
    const fromStore = (data: typeof catalogue) => downloadOrder(data).filter(({ md5 }) => md5);
    expect(fromStore({ ...catalogue, moves, videos })).toEqual(fromStore(catalogue));
  });
});

it("keeps a film under a plain name of its own, whatever its editor's address", () => {
  const addresses = [
    '/media/films/../../x',
    'https://cdn.example/a b.mp4?v=1',
    '/media/films/瑜伽.mp4',
    '/media/films/伸展.mp4',
  ];
  const paths = addresses.map((streamUrl) => filmOf({ ...film, streamUrl }).path);
  expect(new Set(paths).size).toBe(addresses.length);
  for (const path of paths) expect(path).toMatch(/^films\/[\w-]+\.mp4$/);
});

it('measures progress in bytes, towards the last file that is wanted', () => {
  const order = [10, 30, 60].map((bytes) => ({ url: '', path: `clips/${bytes}`, bytes }));
  const held = new Set(['clips/10']);
  expect(downloadedShare(order, held)).toBe(0.1);
  expect(downloadedShare(order, held, ['clips/30'])).toBe(0.25);
});
