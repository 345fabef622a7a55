/** A contact sheet: for each move, a row of its key poses and the frames between them. */
import { parseArgs } from 'node:util';
import { FPS } from '@coach/core/catalogue/move';
import type { Timeline } from '../motion/timeline';
import type { Move } from '../motion/types';
import { loadMove, selectIds } from '../moves/load';
import { reportFaults } from './check';
import { wholeNumber } from './options';
import { previewOf } from './preview';
import { saveTiles, type Tile } from './tiles';

interface Moment {
  frame: number;
  pose?: string;
}

/** Each pose once, thinned out if there are too many; then the middle of the longest gap until the row is full. */
function momentsOf(move: Move, { keys, frameCount, loopStart }: Timeline, count: number): Moment[] {
  const moments: Moment[] = keys.filter((key) => key === keys.find(({ pose }) => pose === key.pose));
  if (moments.length > count) {
    const stride = (moments.length - 1) / (count - 1);
    return Array.from({ length: count }, (_, i) => moments[Math.round(i * stride)]);
  }
  const end = loopStart || (move.alternates ? frameCount / 2 : frameCount);
  while (moments.length < count) {
    const gaps = moments.map(({ frame }, i) => (moments.at(i + 1)?.frame ?? end) - frame);
    const widest = gaps.indexOf(Math.max(...gaps));
    moments.splice(widest + 1, 0, { frame: moments[widest].frame + gaps[widest] / 2 });
  }
  return moments;
}

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      yaw: { type: 'string' },
      frames: { type: 'string', default: '7' },
      size: { type: 'string', default: '260' },
      out: { type: 'string', default: 'out/sheet.png' },
    },
  });
  if (positionals.length === 0) throw new Error('Name at least one move, for example bodyweight_squat.');
  const side = wholeNumber('--size', values.size, 100, 1080);
  const columns = wholeNumber('--frames', values.frames, 2, 16);

  const tiles: Tile[] = [];
  for (const id of selectIds(positionals)) {
    const { animation } = await loadMove(id);
    await reportFaults(id);
    const { timeline, render } = previewOf(animation, side, values.yaw);
    for (const { frame, pose = '' } of momentsOf(animation, timeline, columns)) {
      const label = frame === 0 ? id : `${(frame / FPS).toFixed(2)}s ${pose}`;
      tiles.push({ label, rgb: render(frame) });
    }
  }
  await saveTiles(values.out, tiles, side, columns);
}
