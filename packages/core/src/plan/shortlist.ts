import { DAYS_IN_WEEK } from '../calendar/date';
import type { Catalogue } from '../catalogue/catalogue';
import type { Video } from '../catalogue/video';
import { buildSchedule, type Stamp } from './build';
import type { Schedule } from './plan';
import type { PlanRequest } from './request';
import { plannersBrief } from './rules/brief';
import { lineupOf, weekAt, type Candidate } from './rules/candidate';
import { templateLineup } from './template';

const SHORTLIST_LENGTH = 10;

export interface Shortlist {
  week: number;
  dayIndex: number;
  videos: Video[];
}

/** It adds no muscles and no jumping to the day, so it can break no rule that `standard` keeps. */
function canStandIn(other: Candidate, standard: Candidate): boolean {
  const sameMuscles = other.regions.every((region) => standard.regions.includes(region));
  return other.role === standard.role && sameMuscles && (standard.highImpact || !other.highImpact);
}

/** The template's workout days, each with the workouts that a language model may choose from. */
export function shortlists(request: PlanRequest, catalogue: Catalogue): Shortlist[] {
  const brief = plannersBrief(request, catalogue);
  return templateLineup(request, brief).flatMap((standard, index) => {
    if (!standard) return [];
    const choices = brief.poolOf(weekAt(index)).filter((other) => canStandIn(other, standard));
    const videos = choices.slice(0, SHORTLIST_LENGTH).map(({ video }) => video);
    return { week: weekAt(index), dayIndex: index % DAYS_IN_WEEK, videos };
  });
}

/** The plan that one pick for each shortlist makes. An unknown id leaves its week a workout short. */
export function planFromPicks(
  videoIds: readonly string[],
  request: PlanRequest,
  catalogue: Catalogue,
  stamp: Stamp,
): Schedule {
  const picks = [...videoIds];
  const calendar = templateLineup(request, plannersBrief(request, catalogue));
  const days = calendar.map((standard) => ({ videoId: standard ? picks.shift() : undefined }));
  return buildSchedule(lineupOf(days, catalogue), request, stamp, 'ai');
}
