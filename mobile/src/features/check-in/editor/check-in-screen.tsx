import type { Member } from '@journal/domain/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteMember } from '../../../journal/members.ts';
import { useLoadedOnce } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { DraftFormScreen } from '../../../ui/form/draft-form-screen.tsx';
import { memberScreenTitle } from '../../../ui/format.ts';
import { LoadingOrGone } from '../../../ui/loading-or-gone.tsx';
import { openNew, openSaved, type Opening } from '../data/open-editor.ts';
import { BooksField } from './books-field.tsx';
import { DeleteCheckInButton } from './delete-check-in-button.tsx';
import { NotesFields } from './notes-fields.tsx';
import { EditNotices, OverlapNotice } from './notices.tsx';
import { CoReadersField, ModeField } from './readers-fields.tsx';
import { TimeField } from './time-field.tsx';
import { TimerButton, TimerNotice } from './timer-link.tsx';
import { useCheckInForm } from './use-check-in-form.ts';

const GONE = { art: 'search', title: 'This check-in is gone', message: 'Someone has deleted it.' } as const;

type Params = { id?: string; bookId?: string };

/** Edits the check-in that the route's `id` names, or logs a new one. */
export function CheckInScreen(): ReactNode {
  const { id, bookId } = useLocalSearchParams<Params>();
  const member = useRouteMember();

  // A reminder or a timer can point an open editor at another member.
  return <EditorLoader key={`${member.id}:${id}`} member={member} id={id} bookId={bookId} />;
}

function EditorLoader({ member, id, bookId }: Params & { member: Member }): ReactNode {
  const { clock } = useServices();
  const opening = useLoadedOnce((db) => (id ? openSaved(db, member, id) : openNew(db, member, clock.nowMs(), bookId)));
  if (opening) return <Editor opening={opening} />;

  return <LoadingOrGone title={titleFor(member)} isGone={opening === null} whenGone={GONE} />;
}

function Editor({ opening }: { opening: Opening }): ReactNode {
  const { form, zone } = useCheckInForm(opening);
  const { member, edited, recentBooks } = opening;

  return (
    <DraftFormScreen title={titleFor(member)} {...form}>
      {edited ? <EditNotices {...edited} /> : <TimerNotice memberId={member.id} />}
      <TimeField zone={zone} accessory={!edited && <TimerButton memberId={member.id} />} />
      <OverlapNotice memberId={member.id} edited={edited} />
      <BooksField member={member} recentBooks={recentBooks} />
      <CoReadersField memberId={member.id} />
      <ModeField />
      <NotesFields />
      {edited && <DeleteCheckInButton member={member} checkIns={[edited.checkIn]} />}
      {edited && edited.sitting.length > 1 && <DeleteCheckInButton member={member} checkIns={edited.sitting} />}
    </DraftFormScreen>
  );
}

function titleFor({ name }: Member): string {
  return memberScreenTitle(name, 'check-in');
}
