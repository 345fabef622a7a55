import type { Catalogue } from '../../catalogue/catalogue';
import type { Level } from '../../catalogue/terms';
import type { Video } from '../../catalogue/video';
import type { Fit } from '../../profile/fit';
import type { Trainee } from '../../profile/profile';
import { capsOf } from '../caps';
import { levelOfWeek } from '../pace';
import type { Plan } from '../plan';
import type { PlanRequest } from '../request';
import type { Candidate } from './candidate';
import { poolFor, type Needs } from './pool';
import { welcomesGentle, withoutGentle } from './series';

/** What her phone knows and no planner does. */
export interface Fitting {
  catalogue: Catalogue;
  fit: Fit;
  /** It is the copy that came with the app, so a video that it lacks may only be newer, not withdrawn. */
  catalogueIsPartial?: boolean;
}

/** What a plan is held against. */
export interface Brief extends Needs {
  trainee: Trainee;
  levelOf: (week: number) => Level;
  /** The workouts that may be planned in a week. */
  poolOf: (week: number) => Candidate[];
}

function briefOf(
  trainee: Trainee,
  fitting: Fitting,
  videos: readonly Video[],
  levelOf: Brief['levelOf'],
): Brief {
  const needs = { ...fitting, minutes: Math.min(trainee.minutesPerSession, capsOf(fitting.fit).minutes) };
  const pools: Partial<Record<Level, Candidate[]>> = {};
  const poolAt = (level: Level): Candidate[] => {
    const pool = poolFor(videos, level, needs);
    return welcomesGentle(trainee, fitting.fit, level) ? pool : withoutGentle(pool);
  };
  const poolOf = (week: number): Candidate[] => (pools[levelOf(week)] ??= poolAt(levelOf(week)));
  return { ...needs, trainee, levelOf, poolOf };
}

/** A planner knows nothing of her home, so it plans for a bare floor. */
export function plannersBrief(request: PlanRequest, catalogue: Catalogue): Brief {
  const onHerPhone = new Set(request.videos.map(({ id }) => id));
  const videos = catalogue.videos.filter(({ id }) => onHerPhone.has(id));
  return briefOf(
    request,
    { catalogue, fit: { equipment: [], limits: [] } },
    videos,
    () => request.fitnessLevel,
  );
}

export function herBrief(plan: Plan, fitting: Fitting): Brief {
  return briefOf(plan.trainee, fitting, fitting.catalogue.videos, (week) =>
    levelOfWeek(plan, week, fitting.fit),
  );
}
