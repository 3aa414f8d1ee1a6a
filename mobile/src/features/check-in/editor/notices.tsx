import { zoneOf } from '@journal/domain/check-in/sitting';
import type { CheckInValues } from '@journal/domain/check-in/values';
import { joinWithAnd } from '@journal/domain/text';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useMembers } from '../../../journal/members.ts';
import { useJournalQuery } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { Notice } from '../../../ui/notice.tsx';
import type { Edited } from '../data/open-editor.ts';
import { overlappingReaderIds } from '../data/overlaps.ts';

export function OverlapNotice({ memberId, edited }: { memberId: string; edited: Edited | undefined }): ReactNode {
  const { values, errors, isSubmitting } = useFormikContext<CheckInValues>();
  const exceptSittingId = edited?.checkIn.sittingId ?? edited?.checkIn.id;
  const question = { readerIds: [memberId, ...values.coReaderIds], span: values.span, exceptSittingId };
  const readerIds = useJournalQuery(['overlapping-readers', question], (db) => overlappingReaderIds(db, question));
  const readers = useMembers().filter(({ id }) => readerIds?.includes(id));
  // Once saved, a new check-in would be found to overlap itself while the editor slides away.
  if (readers.length === 0 || errors.span || isSubmitting) return null;

  const names = joinWithAnd(readers.map(({ name }) => name));
  return <Notice tone="warning">{`This overlaps another check-in for ${names}. You can still save it.`}</Notice>;
}

export function EditNotices({ checkIn, sitting }: Edited): ReactNode {
  const { zone } = useServices().clock;

  return (
    <>
      {sitting.length > 1 && (
        <Notice>{`One of ${sitting.length} books read in one go. Each has its own minutes. The day, who read, how, and your thoughts change for them all.`}</Notice>
      )}
      {zoneOf(checkIn, zone) !== zone && <Notice>Times are those of the time zone where this was logged.</Notice>}
    </>
  );
}
