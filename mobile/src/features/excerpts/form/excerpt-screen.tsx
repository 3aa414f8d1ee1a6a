import { LIMITS } from '@journal/domain/limits';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UserError } from '../../../journal/failure.ts';
import { useStore } from '../../../journal/journal.ts';
import { useActiveMember } from '../../../journal/members.ts';
import { useLoadedOnce } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { forgetDraft } from '../../../store/drafts.ts';
import { BookField } from '../../../ui/form/book-field.tsx';
import { DeleteButton } from '../../../ui/form/delete-button.tsx';
import { DraftFormScreen } from '../../../ui/form/draft-form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { LoadingOrGone } from '../../../ui/loading-or-gone.tsx';
import { TYPE } from '../../../ui/theme.ts';
import {
  addExcerpt,
  editExcerpt,
  excerptFormSchema,
  newExcerptValues,
  readExcerptValues,
  type ExcerptValues,
  type TypedExcerpt,
} from './excerpt-form.ts';
import { PagePhotoField } from './page-photo-field.tsx';

const GONE = { art: 'excerpts', title: 'This excerpt is gone', message: 'Someone has deleted it.' } as const;

/** Edits the excerpt that the route's `id` names, or writes a new one, from the route's `bookId` if it has one. */
export function ExcerptScreen(): ReactNode {
  const { id, bookId } = useLocalSearchParams<{ id?: string; bookId?: string }>();
  const { id: memberId } = useActiveMember();
  const values = useLoadedOnce((db) => (id ? readExcerptValues(db, id) : newExcerptValues(db, memberId, bookId)));
  const draftKey = `excerpt:${id ?? 'new'}:${memberId}`;
  const save = useSaveExcerpt(id, draftKey);
  const title = id ? 'Edit excerpt' : 'New excerpt';

  if (!values) return <LoadingOrGone title={title} isGone={values === null} whenGone={GONE} />;

  return (
    <DraftFormScreen
      title={title}
      draftKey={draftKey}
      initialValues={values}
      schema={excerptFormSchema}
      onSubmit={save}
    >
      <PagePhotoField />
      <TextField
        name="text"
        label="Excerpt"
        placeholder="Type the words here…"
        multiline
        // The form scrolls, so the box grows with its text.
        scrollEnabled={false}
        limit={LIMITS.excerptText}
        style={styles.text}
      />
      <BookField label="Book" memberId={values.memberId} noneLabel="No book" />
      <TextField name="page" label="Page" next="note" inputMode="numeric" />
      <TextField
        name="note"
        label="Note"
        placeholder="Why this one? What did they say?"
        multiline
        limit={LIMITS.excerptNote}
      />
      {id && (
        <DeleteButton
          id={id}
          label="Delete excerpt"
          title="Delete this excerpt?"
          message="Its note and photo go with it."
        />
      )}
    </DraftFormScreen>
  );
}

function useSaveExcerpt(
  id: string | undefined,
  draftKey: string,
): (typed: TypedExcerpt, openedWith: ExcerptValues) => Promise<void> {
  const { haptics } = useServices();
  const router = useRouter();
  const store = useStore();

  return async (typed, openedWith) => {
    await store.write(async (writer) => {
      const outcome = id ? await editExcerpt(writer, id, typed, openedWith) : await addExcerpt(writer, typed);
      if (outcome === 'gone')
        throw new UserError('This excerpt was deleted on another phone. Copy its words to keep them.');
      await forgetDraft(writer, draftKey);
    });

    haptics.saved();
    router.back();
  };
}

const styles = StyleSheet.create({
  text: { ...TYPE.excerpt, minHeight: 172 },
});
