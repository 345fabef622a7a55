/** Large pictures of single poses, each given as id, id:pose or id:pose:yaw. */
import { parseArgs } from 'node:util';
import { loadMove, selectIds } from '../moves/load';
import { wholeNumber } from './options';
import { previewOf } from './preview';
import { saveTiles, type Tile } from './tiles';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { size: { type: 'string', default: '700' }, out: { type: 'string', default: 'out/still.png' } },
  });
  if (positionals.length === 0) throw new Error('Name at least one pose, for example bodyweight_squat:low.');
  const side = wholeNumber('--size', values.size, 100, 2160);

  const tiles: Tile[] = [];
  for (const label of positionals) {
    const [name, pose, yaw] = label.split(':');
    const { animation, stillPose } = await loadMove(selectIds([name])[0]);
    const { timeline, render } = previewOf(animation, side, yaw);
    tiles.push({ label, rgb: render(timeline.frameOf(pose || stillPose)) });
  }
  await saveTiles(values.out, tiles, side, Math.ceil(Math.sqrt(tiles.length)));
}
