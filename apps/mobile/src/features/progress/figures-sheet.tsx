import type { ReactNode } from 'react';
import { Row } from '@/ui/row';
import { Divided } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import type { Span } from './use-span';
import { effortInWords, minutesInWords, weekName } from './week-words';

/** Both charts as text. */
export function FiguresSheet({ span, onClose }: { span: Span; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Week by week" subtitle={span.title} onClose={onClose}>
      <Divided>
        {[...span.weeks].reverse().map((week) => (
          <Row
            key={week.start}
            title={weekName(week, span.weeks)}
            detail={effortInWords(week)}
            value={minutesInWords(week)}
          />
        ))}
      </Divided>
    </Sheet>
  );
}
