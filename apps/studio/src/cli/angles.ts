/** Hip, knee and elbow flexion at every key pose: the numbers a trainer wants when reviewing form. */
import { jointAngles } from '../checks/joints';
import { timelineOf } from '../motion/timeline';
import { loadMove, selectIds } from '../moves/load';
import type { Skeleton } from '../skeleton';

function flexionsOf(skeleton: Skeleton): Record<string, number> {
  const flexions = jointAngles(skeleton).filter(({ what }) => what.endsWith('flexion'));
  return Object.fromEntries(flexions.map(({ what, value }) => [what.split(' ')[0], Math.round(value) || 0]));
}

export async function run(args: string[]): Promise<void> {
  const rows: Record<string, Record<string, number>> = {};
  for (const id of selectIds(args)) {
    const { keys, frame } = timelineOf((await loadMove(id)).animation);
    for (const key of keys) rows[`${id}:${key.pose}`] ??= flexionsOf(frame(key.frame).skeleton);
  }
  console.table(rows);
}
