import type { Edit } from '@coach/core/plan/edits';
import type { PlanDay } from '@coach/core/plan/plan';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/ui/row';
import { Divided } from '@/ui/row-group';

const ITEMS: Record<Edit['type'] | 'add', RowProps> = {
  swap: { title: 'Swap workout', icon: Repeat2 },
  add: { title: 'Add a workout', icon: Plus },
  move: { title: 'Move to another day', icon: CalendarDays },
  skip: { title: 'Skip', icon: SkipForward },
  rest: { title: 'Make it a rest day', icon: Moon },
  delete: { title: 'Delete', icon: Trash, danger: true },
  put_back: { title: 'Put the workout back', icon: Undo2 },
  unskip: { title: 'Do it after all', icon: Undo2 },
};

interface Props {
  day: PlanDay;
  edits: Edit['type'][];
  onChoose: (type: Edit['type']) => void;
  onMakeUp: () => void;
}

export function DayMenu({ day, edits, onChoose, onMakeUp }: Props): ReactNode {
  return (
    <Divided>
      {day.status === 'missed' && <Row title="Make it up now" icon={Play} onPress={onMakeUp} />}
      {edits.map((type) => (
        <Row
          key={type}
          {...ITEMS[type === 'swap' && !day.videoId ? 'add' : type]}
          onPress={() => onChoose(type)}
        />
      ))}
    </Divided>
  );
}
