/** A process of the crew: records each move whose id it is sent. */
import { loadMove } from '../moves/load';
import type { Outcome } from './crew';
import { record } from './record';

const [mediaDir] = process.argv.slice(2);

async function attempt(id: string): Promise<Outcome> {
  try {
    return { id, recording: await record(await loadMove(id), mediaDir) };
  } catch (error) {
    return { id, failure: error instanceof Error ? error.message : String(error) };
  }
}

process.on('message', (id: string) => void attempt(id).then((outcome) => process.send?.(outcome)));
