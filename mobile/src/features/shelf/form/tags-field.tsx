import { tagsProblem, type BookValues } from '@journal/domain/book-form';
import { readTypedTags, suggestTags, withTags } from '@journal/domain/tags';
import { without } from 'es-toolkit/array';
import { useFormikContext, type FormikHelpers } from 'formik';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../../ui/chip.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Strip } from '../../../ui/strip.tsx';

const MOST_SUGGESTIONS = 12;

type Props = { familyTags: readonly string[] };

export function TagsField({ familyTags }: Props): ReactNode {
  const { values, setValues, setFieldTouched } = useFormikContext<BookValues>();
  const { tags, newTag } = values;

  return <Tags {...{ familyTags, tags, newTag, setValues, setFieldTouched }} />;
}

type TagsProps = Props &
  Pick<BookValues, 'tags' | 'newTag'> &
  Pick<FormikHelpers<BookValues>, 'setValues' | 'setFieldTouched'>;

const Tags = memo(function Tags({ familyTags, tags, newTag, setValues, setFieldTouched }: TagsProps): ReactNode {
  const suggestions = suggestTags(familyTags, tags, newTag).slice(0, MOST_SUGGESTIONS);
  const change = (changes: Partial<BookValues>): void => void setValues((values) => ({ ...values, ...changes }));

  /** A tag that breaks a limit stays in the box, where its error shows. */
  function add(typed: string): void {
    const together = withTags(tags, readTypedTags(typed, familyTags));
    change(tagsProblem(together) ? { newTag: typed } : { tags: together, newTag: '' });
    void setFieldTouched('newTag');
  }

  return (
    <Column gap="sm">
      <TextField
        name="newTag"
        label="Tags"
        placeholder="Bedtime, animals, funny…"
        enterKeyHint="done"
        submitBehavior={newTag === '' ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => add(newTag)}
      />
      {suggestions.length > 0 && (
        <Strip>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              role="button"
              label={`+ ${tag}`}
              spokenLabel={`Add the tag ${tag}`}
              onPress={() => add(tag)}
            />
          ))}
        </Strip>
      )}
      {tags.length > 0 && (
        <Row wrap gap="sm">
          {tags.map((tag) => (
            <Chip
              key={tag}
              selected
              role="checkbox"
              label={`${tag}  ×`}
              spokenLabel={tag}
              onPress={() => change({ tags: without(tags, tag) })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
});
