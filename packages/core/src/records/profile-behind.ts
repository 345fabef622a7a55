import type { Schedule } from '../plan/plan';
import type { Profile } from '../profile/profile';

/** Her profile as her latest plan remembers it, for when the profile itself cannot be read. */
export function profileBehind(plans: readonly Schedule[]): Profile | null {
  const plan = plans.at(-1)?.plan;
  return plan ? { ...plan.trainee, id: plan.profileId, createdAt: plan.createdAt } : null;
}
