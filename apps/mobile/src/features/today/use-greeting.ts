import { useClock } from '@/planning/use-clock';
import { useRecords } from '@/store/use-records';

function partOfDay(now: Date): string {
  const hour = now.getHours();
  if (hour >= 4 && hour < 12) return 'Morning';
  return hour >= 12 && hour < 18 ? 'Afternoon' : 'Evening';
}

/** "Morning, Maya", or "Good morning" if she gave no name. */
export function useGreeting(): string {
  const name = useRecords(({ profile }) => profile?.displayName);
  const part = useClock(partOfDay);
  return name ? `${part}, ${name}` : `Good ${part.toLowerCase()}`;
}
