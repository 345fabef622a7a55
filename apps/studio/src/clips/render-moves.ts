import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { loadMove, REST_IDS, selectIds } from '../moves/load';
import { recordAll } from './crew';
import { fingerprintOf } from './fingerprint';
import { filesOf, readLedger, writeLedger, type Ledger } from './ledger';
import { publish } from './publish';

interface RenderOptions {
  mediaDir: string;
  jobs: number;
  report: (line: string) => void;
}

/** The ledger without moves that have left the table or lost a file. */
function intactLedger(mediaDir: string): Ledger {
  const known = selectIds([]);
  const intact = [...readLedger(mediaDir)].filter(
    ([id, recording]) =>
      known.includes(id) && filesOf(recording).every((file) => existsSync(join(mediaDir, file))),
  );
  return new Map(intact);
}

export async function staleIds(ids: string[], ledger: Ledger): Promise<string[]> {
  const moves = await Promise.all(ids.map(loadMove));
  return moves.filter((move) => ledger.get(move.id)?.fingerprint !== fingerprintOf(move)).map(({ id }) => id);
}

/** Brings the media store up to date with these moves. A move that fails keeps the clips that it had. */
export async function renderMoves(ids: string[], { mediaDir, jobs, report }: RenderOptions): Promise<void> {
  const ledger = intactLedger(mediaDir);
  const missingRests = Object.values(REST_IDS).filter((id) => !ledger.has(id) && !ids.includes(id));
  const stale = await staleIds([...missingRests, ...ids], ledger);
  report(`${stale.length} to render`);

  const failed: string[] = [];
  let finished = 0;
  await recordAll(stale, mediaDir, jobs, (outcome) => {
    const progress = `[${++finished}/${stale.length}] ${outcome.id}`;
    if ('failure' in outcome) {
      failed.push(outcome.id);
      report(`${progress} was not rendered. ${outcome.failure}`);
    } else {
      writeLedger(mediaDir, ledger.set(outcome.id, outcome.recording));
      report(progress);
    }
  });

  if (Object.values(REST_IDS).every((id) => ledger.has(id))) {
    writeLedger(mediaDir, ledger);
    await publish(mediaDir, ledger);
  }
  if (failed.length > 0) throw new Error(`Not rendered: ${failed.join(', ')}`);
}
