import { daysBetween, type Day } from '@journal/domain/days';
import { plural } from '@journal/domain/text';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { useToday } from '../../journal/today.ts';
import { useServices } from '../../services.ts';
import { ChipTrack } from '../../ui/chip-track.tsx';
import { DateTimeButton } from '../../ui/date-time-button.tsx';
import { Field, useFormField } from '../../ui/form/field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-row.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { useAction } from '../../ui/use-action.ts';

const USUAL_TARGETS = ['10', '15', '20', '30'].map((value) => ({ value, label: `${value} min` }));
const USUAL_REMINDER_TIME = '19:00';

export function TargetField(): ReactNode {
  const { value, setValue } = useFormField<string>('dailyTargetMin');

  return (
    <Column gap="sm">
      <TextField name="dailyTargetMin" label="Minutes a day" inputMode="numeric" selectTextOnFocus />
      <ChipTrack choices={USUAL_TARGETS} chosen={value} onChoose={setValue} />
    </Column>
  );
}

export function DatesField(): ReactNode {
  const start = useFormField<Day>('startDate');
  const end = useFormField<Day>('endDate');
  const dayCount = daysBetween(start.value, end.value) + 1;
  const buttons = [
    { title: 'First day', field: start },
    { title: 'Last day', field: end },
  ];

  return (
    <Field label={dayCount > 0 ? `For ${plural(dayCount, 'day')}` : 'Days'} error={end.error}>
      <Row stacks gap="sm">
        {buttons.map(({ title, field }) => (
          <DateTimeButton
            key={title}
            title={title}
            mode="date"
            value={`${field.value}T12:00`}
            invalid={field.error !== undefined}
            onPick={(picked) => {
              // Whichever day moved, the last day is the one that shows the error.
              end.markTouched();
              field.setValue(picked.slice(0, 10));
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ReminderField(): ReactNode {
  const { value: remindAt, setValue } = useFormField<string | null>('remindAt');
  const { permissions } = useServices();
  const today = useToday();
  const askPermission = useAction(() => permissions.request('notifications'));

  function turn(isOn: boolean): void {
    setValue(isOn ? USUAL_REMINDER_TIME : null);
    if (isOn) askPermission.run();
  }

  return (
    <Column gap="sm">
      <ListCard>
        <SwitchRow
          title="Daily reminder"
          detail="On this phone, until the day’s goal is met"
          icon={BellIcon}
          value={remindAt !== null}
          onChange={turn}
        />
      </ListCard>
      {remindAt !== null && (
        <Row>
          <DateTimeButton
            title="Remind at"
            mode="time"
            value={`${today}T${remindAt}`}
            onPick={(picked) => setValue(picked.slice(11))}
          />
        </Row>
      )}
    </Column>
  );
}
