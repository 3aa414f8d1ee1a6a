import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddMember } from '../../journal/family.ts';
import { useStore } from '../../journal/journal.ts';
import { useMembers } from '../../journal/members.ts';
import { useSetting } from '../../journal/queries.ts';
import { ACTIVE_MEMBER_ID } from '../../store/members.ts';
import { LAST_SYNCED_MS } from '../../store/replica-state.ts';
import { Avatar } from '../../ui/art/avatar.tsx';
import { Row, useIsLargeText } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAction } from '../../ui/use-action.ts';

const FACE_SIZE = 112;

export function ProfileGrid({ onPicked }: { onPicked?: () => void }): ReactNode {
  const members = useMembers();
  const store = useStore();
  const colors = useColors();
  const addMember = useAddMember();
  const hasWholeJournal = typeof useSetting(LAST_SYNCED_MS) === 'number';

  const pick = useAction(async (memberId: string) => {
    await store.write(({ saveSetting }) => saveSetting(ACTIVE_MEMBER_ID, memberId));
    onPicked?.();
  });

  return (
    <View style={styles.middle}>
      {members.length === 0 && hasWholeJournal && (
        <Text tone="muted" centered>
          Add each person who reads or is read to. Everyone gets their own shelf and tree.
        </Text>
      )}
      <Row wrap centered style={styles.grid}>
        {members.map(({ id, name, avatarKey }) => (
          <Tile key={id} name={name} onPress={() => pick.run(id)}>
            <Avatar avatarKey={avatarKey} size={FACE_SIZE} />
          </Tile>
        ))}
        <Tile name="Add member" onPress={addMember}>
          <View style={[styles.plus, { borderColor: colors.outline }]}>
            <PlusIcon size={36} color={colors.primary} weight="bold" />
          </View>
        </Tile>
      </Row>
    </View>
  );
}

function Tile({ name, onPress, children }: { name: string; onPress: () => void; children: ReactNode }): ReactNode {
  const width = useIsLargeText() ? '100%' : '50%';

  return (
    <Touchable label={name} onPress={onPress} style={[styles.tile, { width }]}>
      {children}
      <Text variant="subheading" centered>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg, paddingBottom: SPACE.xxl },
  grid: { alignItems: 'flex-start' },
  tile: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  plus: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: FACE_SIZE / 2,
  },
});
