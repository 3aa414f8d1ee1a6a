import { lengthMinOf, onDay, withEnd, withLength, withStart, type Span } from '@journal/domain/check-in/span';
import { addDays, dayAt, wallTimeAt, type Zone } from '@journal/domain/days';
import { memo, type ReactNode } from 'react';
import { useToday } from '../../../journal/today.ts';
import { useServices } from '../../../services.ts';
import { Chip } from '../../../ui/chip.tsx';
import { DateTimeButton } from '../../../ui/date-time-button.tsx';
import { FieldError, useFormField } from '../../../ui/form/field.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Spread } from '../../../ui/spread.tsx';
import { Duration } from '../duration.tsx';
import { LengthChips } from '../length-chips.tsx';
import { useEditor, type Update } from './use-editor.ts';

type Props = { zone: Zone; /** Goes beside "Yesterday". */ accessory: ReactNode };

export function TimeField(props: Props): ReactNode {
  const { value, error } = useFormField<Span>('span');

  return <Times {...props} span={value} error={error} update={useEditor().update} />;
}

type TimesProps = Props & { span: Span; error: string | undefined; update: Update };

const Times = memo(function Times({ zone, accessory, span, error, update }: TimesProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const wasYesterday = dayAt(span.startMs, zone) === yesterday;
  const setSpan = (next: Span): void => update((values) => ({ ...values, span: next }));

  return (
    <Column gap="sm">
      <Spread>
        <Duration minutes={lengthMinOf(span)} />
        <Row gap="sm">
          <Chip
            role="checkbox"
            label="Yesterday"
            selected={wasYesterday}
            onPress={() => setSpan(onDay(span, wasYesterday ? today : yesterday, zone, clock.nowMs()))}
          />
          {accessory}
        </Row>
      </Spread>
      <LengthChips lengthMin={lengthMinOf(span)} onChoose={(lengthMin) => setSpan(withLength(span, lengthMin))} />
      <Row stacks gap="sm">
        <DateTimeButton
          title="Started"
          mode="datetime"
          value={wallTimeAt(span.startMs, zone)}
          invalid={error !== undefined}
          onPick={(start) => setSpan(withStart(span, start, zone))}
        />
        <DateTimeButton
          title="Finished"
          mode="datetime"
          value={wallTimeAt(span.endMs, zone)}
          invalid={error !== undefined}
          onPick={(end) => setSpan(withEnd(span, end, zone))}
        />
      </Row>
      <FieldError error={error} />
    </Column>
  );
});
