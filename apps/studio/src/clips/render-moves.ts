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

/** The ledger without moves that have left the table. */
function currentLedger(mediaDir: string): Ledger {
  const known = selectIds([]);
  return new Map([...readLedger(mediaDir)].filter(([id]) => known.includes(id)));
}

/** What the store cannot be published without, whichever moves were asked for: every rest, and every lost file. */
function neededIds(mediaDir: string, ledger: Ledger): string[] {
  const isLost = (file: string): boolean => !existsSync(join(mediaDir, file));
  const damaged = [...ledger].filter(([, recording]) => filesOf(recording).some(isLost)).map(([id]) => id);
  return [...Object.values(REST_IDS).filter((id) => !ledger.has(id)), ...damaged];
}

export async function staleIds(ids: string[], ledger: Ledger): Promise<string[]> {
  const moves = await Promise.all(ids.map(loadMove));
  return moves.filter((move) => ledger.get(move.id)?.fingerprint !== fingerprintOf(move)).map(({ id }) => id);
}

/** Brings the media store up to date with these moves. A move that fails keeps the clips that it had. */
export async function renderMoves(ids: string[], { mediaDir, jobs, report }: RenderOptions): Promise<void> {
  const ledger = currentLedger(mediaDir);
  const stale = [...new Set([...neededIds(mediaDir, ledger), ...(await staleIds(ids, ledger))])];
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

  if (neededIds(mediaDir, ledger).length === 0) {
    writeLedger(mediaDir, ledger);
    await publish(mediaDir, ledger);
  }
  if (failed.length > 0) throw new Error(`Not rendered: ${failed.join(', ')}`);
}
