import { checkInFormSchema, sittingSchema, type Sitting } from '@journal/domain/check-in/form';
import { zoneOf } from '@journal/domain/check-in/sitting';
import type { CheckInValues } from '@journal/domain/check-in/values';
import type { Zone } from '@journal/domain/days';
import { useRouter } from 'expo-router';
import { UserError } from '../../../journal/failure.ts';
import { useStore } from '../../../journal/journal.ts';
import { useMembers } from '../../../journal/members.ts';
import { useServices } from '../../../services.ts';
import { checkInDraftKey, forgetDraft } from '../../../store/drafts.ts';
import type { Writer } from '../../../store/writer.ts';
import type { FormOptions } from '../../../ui/form/use-form.ts';
import { useAction } from '../../../ui/use-action.ts';
import type { Opening } from '../data/open-editor.ts';
import { saveEdit, saveSitting } from '../data/save.ts';
import { clearStoppedTimer } from '../data/timer.ts';

type CheckInForm = { form: FormOptions<CheckInValues, Sitting> & { draftKey: string }; zone: Zone };

export function useCheckInForm({ member, values, edited }: Opening): CheckInForm {
  const memberId = member.id;
  const { clock, haptics } = useServices();
  const router = useRouter();
  const store = useStore();
  const members = useMembers();
  const discardTimer = useAction(() => store.write((writer) => clearStoppedTimer(writer, memberId)));

  const schema = checkInFormSchema({ memberId, members, nowMs: clock.nowMs });
  const zone = edited ? zoneOf(edited.checkIn, clock.zone) : clock.zone;
  const draftKey = checkInDraftKey(memberId, edited?.checkIn.id);

  async function add(writer: Writer, sitting: Sitting): Promise<void> {
    await saveSitting(writer, sitting, zone);
    await clearStoppedTimer(writer, memberId);
  }

  async function edit(writer: Writer, id: string, openedWith: CheckInValues, saved: Sitting): Promise<void> {
    const opened = sittingSchema(memberId, members).parse(openedWith);
    const outcome = await saveEdit(writer, { id, memberId, opened, saved, zone });
    if (outcome === 'gone') throw new UserError('This check-in was deleted on another phone, so it cannot be changed.');
  }

  async function onSubmit(sitting: Sitting, openedWith: CheckInValues): Promise<void> {
    await store.write(async (writer) => {
      await (edited ? edit(writer, edited.checkIn.id, openedWith, sitting) : add(writer, sitting));
      await forgetDraft(writer, draftKey);
    });

    haptics.saved();
    router.back();
  }

  const onDiscard = edited ? undefined : () => discardTimer.run();
  return { zone, form: { draftKey, initialValues: values, schema, onSubmit, onDiscard } };
}
