import { parseArgs } from 'node:util';
import { isWorkout } from '@coach/core/catalogue/video';
import { checkedVideos } from '../catalogue-file';
import { mediaDirOf } from '../cli/options';

/** Shows each filmed video as the server understands it, or names every mistake. */
export function run(args: string[]): void {
  const { values } = parseArgs({ args, options: { media: { type: 'string' } } });
  const videos = checkedVideos(mediaDirOf(values.media));
  const films = videos.filter((video) => !isWorkout(video));

  for (const { id, title, category, level, durationSec, equipment, suits = [] } of films) {
    console.log(`${id}: "${title}", ${level} ${category}, ${durationSec} s`);
    console.log(`  needs ${equipment.join(', ') || 'nothing'}; suits ${suits.join(', ') || 'no limits'}`);
  }
  console.log(`No mistakes: ${videos.length - films.length} animated, ${films.length} filmed.`);
}
