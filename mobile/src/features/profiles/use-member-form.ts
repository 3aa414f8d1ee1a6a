import { memberSchema, type FieldsOf, type Member } from '@journal/domain/documents';
import { canAddMember, FREE_MEMBER_LIMIT } from '@journal/domain/premium';
import { yearOf } from '@journal/domain/stats/years';
import { changedFields } from '@journal/domain/sync/changes';
import { typedText, typedWholeNumber } from '@journal/domain/typed';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { UserError } from '../../journal/failure.ts';
import { useFamily } from '../../journal/family.ts';
import { useStore } from '../../journal/journal.ts';
import { useMembers } from '../../journal/members.ts';
import { useToday } from '../../journal/today.ts';
import { useServices } from '../../services.ts';
import { findDocument } from '../../store/documents.ts';
import { AVATARS } from '../../ui/art/avatars.ts';
import type { FormOptions } from '../../ui/form/use-form.ts';

type MemberValues = Pick<Member, 'name' | 'role' | 'avatarKey'> & { birthYear: string };
type MemberFields = Omit<FieldsOf<'member'>, 'createdAt'>;

/** Edits the member that the route's `id` names, or adds one. */
export function useMemberForm(): { member: Member | undefined; form: FormOptions<MemberValues, MemberFields> } {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { clock, haptics } = useServices();
  const router = useRouter();
  const store = useStore();
  const family = useFamily();
  const members = useMembers();
  const [member] = useState(() => members.find((each) => each.id === id));
  // As the form opened, since the save itself takes the name.
  const [taken] = useState(() => takenNames(members, member));
  const schema = memberFormSchema(yearOf(useToday()), taken);

  async function add(fields: MemberFields): Promise<void> {
    if (!canAddMember(family, members.length, clock.nowMs())) {
      throw new UserError(`A family without Premium has room for ${FREE_MEMBER_LIMIT} members.`);
    }
    await store.write(({ put, newId, nowIso }) =>
      put('member', [{ id: newId(), fields: { ...fields, createdAt: nowIso } }]),
    );
  }

  async function edit(memberId: string, fields: MemberFields, openedWith: MemberValues): Promise<void> {
    await store.write(async (writer) => {
      if (!(await findDocument(writer.db, 'member', memberId))) {
        throw new UserError('This member was deleted on another phone, so they cannot be changed.');
      }
      await writer.edit('member', [memberId], changedFields(schema.parse(openedWith), fields));
    });
  }

  async function onSubmit(fields: MemberFields, openedWith: MemberValues): Promise<void> {
    await (member ? edit(member.id, fields, openedWith) : add(fields));

    haptics.saved();
    router.back();
  }

  return { member, form: { initialValues: member ? valuesOf(member) : newValues(members), schema, onSubmit } };
}

/** In lower case. A member may keep their own, even if another phone has added a namesake. */
function takenNames(members: readonly Member[], edited: Member | undefined): string[] {
  return members.map(({ name }) => name.toLowerCase()).filter((name) => name !== edited?.name.toLowerCase());
}

function memberFormSchema(thisYear: number, taken: string[]): z.ZodType<MemberFields> {
  const { name, role, avatarKey, birthYear } = memberSchema.shape;

  return z.object({
    name: typedText(name).refine(
      (typed) => !taken.includes(typed.toLowerCase()),
      'Another member has this name. Add an initial or a nickname to tell them apart.',
    ),
    role,
    avatarKey,
    // Next year is allowed: people read to a baby who is on the way.
    birthYear: typedWholeNumber(birthYear).refine(
      (year) => !year || year <= thisYear + 1,
      'That year is still to come.',
    ),
  });
}

function valuesOf({ name, role, avatarKey, birthYear }: Member): MemberValues {
  return { name, role, avatarKey, birthYear: String(birthYear ?? '') };
}

function newValues(members: readonly Member[]): MemberValues {
  const unused = AVATARS.find(({ key }) => members.every(({ avatarKey }) => avatarKey !== key));
  return { name: '', role: 'child', avatarKey: unused?.key ?? 'fox', birthYear: '' };
}
