import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AVATARS } from '../../ui/art/avatars.ts';
import { Field, useFormField, type FormField } from '../../ui/form/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { MemberTile } from '../../ui/member-tile.tsx';
import { SPACE } from '../../ui/theme.ts';

export function AvatarField(): ReactNode {
  return <AvatarGrid {...useFormField<string>('avatarKey')} />;
}

const AvatarGrid = memo(function AvatarGrid({ value, setValue }: FormField<string>): ReactNode {
  return (
    <Field label="Avatar">
      <Row wrap role="radiogroup">
        {AVATARS.map(({ key, label }) => (
          <Column key={key} centered style={styles.cell}>
            <MemberTile
              hidesName
              role="radio"
              name={label}
              avatarKey={key}
              selected={key === value}
              onPress={() => setValue(key)}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
});

const styles = StyleSheet.create({
  cell: { width: '25%', paddingVertical: SPACE.xs },
});
