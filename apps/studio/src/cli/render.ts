import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { renderMoves } from '../clips/render-moves';
import { selectIds } from '../moves/load';
import { mediaDirOf, wholeNumber } from './options';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      jobs: { type: 'string', default: String(availableParallelism()) },
      media: { type: 'string' },
    },
  });
  const jobs = wholeNumber('--jobs', values.jobs, 1, 512);
  await renderMoves(selectIds(positionals), {
    mediaDir: mediaDirOf(values.media),
    jobs,
    report: console.log,
  });
}
