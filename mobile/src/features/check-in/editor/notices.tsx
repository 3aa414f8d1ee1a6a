import { zoneOf } from '@journal/domain/check-in/sitting';
import type { CheckInValues } from '@journal/domain/check-in/values';
import type { CheckIn } from '@journal/domain/documents';
import { joinWithAnd } from '@journal/domain/text';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useMembers } from '../../../journal/members.ts';
import { useJournalQuery } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { Notice } from '../../../ui/notice.tsx';
import { overlappingReaderIds } from '../data/overlaps.ts';

export function OverlapNotice({ memberId, exceptId }: { memberId: string; exceptId: string | undefined }): ReactNode {
  const { values, errors, isSubmitting } = useFormikContext<CheckInValues>();
  const question = { readerIds: [memberId, ...values.coReaderIds], span: values.span, exceptId };
  const readerIds = useJournalQuery(['overlapping-readers', question], (db) => overlappingReaderIds(db, question));
  const readers = useMembers().filter(({ id }) => readerIds?.includes(id));
  // Once saved, a new check-in would be found to overlap itself while the editor slides away.
  if (readers.length === 0 || errors.span || isSubmitting) return null;

  const names = joinWithAnd(readers.map(({ name }) => name));
  return <Notice tone="warning">{`This overlaps another check-in for ${names}. You can still save it.`}</Notice>;
}

export function EditNotices({ checkIn, sittingSize }: { checkIn: CheckIn; sittingSize: number }): ReactNode {
  const { zone } = useServices().clock;

  return (
    <>
      {sittingSize > 1 && (
        <Notice>{`One of ${sittingSize} books read in one go. Each has its own minutes, and they share their thoughts.`}</Notice>
      )}
      {zoneOf(checkIn, zone) !== zone && <Notice>Times are those of the time zone where this was logged.</Notice>}
    </>
  );
}
