import { adultsReplySchema, type Adult } from '@journal/domain/api/families';
import { compact } from 'es-toolkit/array';
import { z } from 'zod';
import { useAccount, useApi, useStore } from '../../../journal/journal.ts';
import { useConfirmDelete } from '../../../journal/parent-lock.ts';
import { useServerQuery, type ServerQuery } from '../../../journal/server-query.ts';
import { useSession } from '../../../journal/session.ts';
import { countUnsent } from '../../../store/outbox.ts';
import { useAction, type Action } from '../../../ui/use-action.ts';
import { describeUnsent } from '../unsent-words.ts';
import { useIsOwner } from '../use-is-owner.ts';

type Adults = { query: ServerQuery<{ adults: Adult[] }>; remove: Action<[Adult]>; leave: Action };

export function useAdults(): Adults {
  const api = useApi();
  const session = useSession();
  const account = useAccount();
  const isOwner = useIsOwner();
  const confirmDelete = useConfirmDelete();
  const { db, familyId } = useStore();
  const path = `/families/${familyId}/adults`;
  const query = useServerQuery({ path, reply: adultsReplySchema });

  const remove = useAction(async ({ id, email }: Adult) => {
    const answer = await confirmDelete({
      title: `Remove ${email}?`,
      message: 'Their phone is signed out and loses the journal. All that it has synced stays with you.',
      choices: [{ value: 'remove', label: 'Remove', destructive: true }],
    });
    if (!answer) return;

    await api.call({ method: 'DELETE', path: `${path}/${id}`, reply: z.undefined() });
    await query.askAgain();
  });

  const leave = useAction(async () => {
    const unsentCount = await countUnsent(db);
    const firstToJoin = query.reply?.adults.find(({ id }) => id !== account.id);
    const consequences = compact([
      firstToJoin
        ? 'The journal and any Premium stay with the family. To come back you need a new code.'
        : 'You are its only adult, so it is erased, with its backups.',
      isOwner && firstToJoin && `${firstToJoin.email} becomes its owner.`,
      unsentCount > 0 && describeUnsent(unsentCount),
    ]);

    const answer = await confirmDelete({
      title: 'Leave this family?',
      message: consequences.join(' '),
      choices: [{ value: 'leave', label: 'Leave', destructive: true }],
    });
    if (answer) await session.leaveFamily();
  });

  return { query, remove, leave };
}
