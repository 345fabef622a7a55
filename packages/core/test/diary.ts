import { addDays } from '../src/calendar/date';
import type { Video } from '../src/catalogue/video';
import { withLogDeleted, withLogSaved, type Training } from '../src/plan/counting';
import { currentSchedule, dayOn } from '../src/plan/days';
import { edited, ruleBroken, type Edit } from '../src/plan/edits';
import { offerFor, withOfferAccepted } from '../src/plan/offers';
import type { Offer, PlanDay, Schedule } from '../src/plan/plan';
import { refittedAfresh } from '../src/plan/refit';
import type { Fitting } from '../src/plan/rules/brief';
import { plansSettled } from '../src/plan/settle';
import { withNewPlan } from '../src/plan/succession';
import type { Fit } from '../src/profile/fit';
import type { Profile } from '../src/profile/profile';
import type { WorkoutLog } from '../src/records/log';
import { shippedCatalogue } from './media';
import { aLogFor, aSchedule, PLAN_START, workoutDays } from './plans';
import { aProfile } from './records';

const catalogue = shippedCatalogue();

/** A woman and her plan over time. Like the app, it settles after everything that happens. */
export class Diary implements Training {
  plans: Schedule[] = [];
  logs: WorkoutLog[] = [];
  fitting: Fitting;
  profile: Profile;

  constructor(
    profile: Partial<Profile> = {},
    fit: Partial<Fit> = {},
    public today = PLAN_START,
  ) {
    this.fitting = { catalogue, fit: { equipment: [], limits: [], ...fit } };
    this.profile = aProfile(profile);
    this.regenerate();
  }

  get schedule(): Schedule {
    const schedule = currentSchedule(this.plans);
    if (!schedule) throw new Error('She has no plan');
    return schedule;
  }

  get offer(): Offer | undefined {
    return offerFor(this.schedule, this.logs, this.today, this.fitting.fit);
  }

  videos(week?: number): Video[] {
    return workoutDays(this.schedule, week).flatMap(
      ({ videoId = '' }) => this.fitting.catalogue.videoById.get(videoId) ?? [],
    );
  }

  open(changes: Partial<Pick<Diary, 'plans' | 'logs' | 'fitting' | 'today'>> = {}): this {
    Object.assign(this, changes);
    this.plans = plansSettled(this.plans, this.logs, this.today, this.fitting);
    return this;
  }

  wait(days: number): this {
    return this.open({ today: addDays(this.today, days) });
  }

  /** Lives through seven days, doing the first `workouts` that are planned. */
  train(effort: number, workouts = 7): this {
    for (let passed = 0, done = 0; passed < 7; passed++) {
      const day = dayOn(this.schedule, this.today);
      if (day?.videoId && day.status === 'pending' && done++ < workouts) this.log(aLogFor(day, { effort }));
      this.wait(1);
    }
    return this;
  }

  log(log: WorkoutLog): this {
    return this.open(withLogSaved(this, log, this.today));
  }

  deleteLog(id: string): this {
    return this.open(withLogDeleted(this, id, this.today));
  }

  /** Gives back the note that the edit earns, if any. */
  edit(day: PlanDay, edit: Edit): string | undefined {
    const before = this.schedule;
    this.replace(edited(before, day.id, edit, this.today, this.fitting));
    return ruleBroken(before, this.schedule, this.fitting)?.message;
  }

  replace(schedule: Schedule): this {
    return this.open({
      plans: this.plans.map((each) => (each.plan.id === schedule.plan.id ? schedule : each)),
    });
  }

  refit(fit: Partial<Fit>): this {
    const fitting = { ...this.fitting, fit: { ...this.fitting.fit, ...fit } };
    return this.open({ fitting, plans: this.plans.map((schedule) => refittedAfresh(schedule, fitting)) });
  }

  regenerate(profile: Partial<Profile> = {}): this {
    this.profile = { ...this.profile, ...profile };
    const fresh = aSchedule(this.fitting.catalogue, this.profile, this.today);
    return this.open({ plans: withNewPlan(this.plans, fresh, this.profile.id, this.fitting) });
  }

  accept(): this {
    const stamp = { id: `picked-up-${this.today}`, createdAt: `${this.today}T09:00:00.000Z` };
    return this.open({ plans: withOfferAccepted(this, this.today, this.fitting, stamp) });
  }
}
