import type { CalendarDate } from '@coach/core/calendar/date';
import type { PlanDay } from '@coach/core/plan/plan';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sun from 'lucide-react-native/icons/sun';
import { plural } from '@/ui/format';
import type { Glyph } from '@/ui/icon';
import type { Tone } from '@/ui/tones';

interface DayLook {
  label: string;
  icon: Glyph;
  tone: Tone;
}

const LOOKS: Record<PlanDay['status'] | 'today' | 'rest' | 'empty', DayLook> = {
  done: { label: 'Done', icon: Check, tone: 'brand' },
  today: { label: 'Today', icon: Sun, tone: 'accent' },
  pending: { label: 'Planned', icon: Clock, tone: 'line' },
  missed: { label: 'Missed', icon: Minus, tone: 'fill' },
  skipped: { label: 'Skipped', icon: SkipForward, tone: 'fill' },
  rest: { label: 'Rest day', icon: Moon, tone: 'line' },
  empty: { label: 'Nothing planned', icon: Moon, tone: 'line' },
};

export function lookOf(day: PlanDay, today: CalendarDate): DayLook {
  if (!day.videoId) return day.isRest ? LOOKS.rest : LOOKS.empty;
  return day.status === 'pending' && day.date === today ? LOOKS.today : LOOKS[day.status];
}

/** "3 sets of 12", on a strength day. It stays on one line. */
export function targetsLabel({ targetSets, targetReps }: PlanDay): string | undefined {
  return targetSets && targetReps
    ? `${plural(targetSets, 'set')} of ${targetReps}`.replaceAll(' ', '\u00a0')
    : undefined;
}
