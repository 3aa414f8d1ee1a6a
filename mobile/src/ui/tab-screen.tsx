import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveMember } from '../journal/members.ts';
import { Avatar } from './art/avatar.tsx';
import { Row } from './layout.tsx';
import { Screen, type ScreenProps } from './screen.tsx';
import { Text } from './text.tsx';
import { RADIUS, TOUCH } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** Home is titled with a name, which may be long. */
const LONGEST_LARGE_TITLE = 14;

type Props = Omit<ScreenProps, 'inTabs'> & { title: string };

/** A tab's screen: a large title, and the active member's face, which leads to the Profile Picker. */
export function TabScreen({ title, headerRight, top, ...props }: Props): ReactNode {
  const member = useActiveMember();
  const router = useRouter();

  const header = (
    <>
      <Row gap="xs">
        <Text
          variant={title.length > LONGEST_LARGE_TITLE ? 'subheading' : 'title'}
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {headerRight}
        <Touchable
          label={`Switch member, now ${member.name}`}
          onPress={() => router.navigate('/profiles')}
          style={styles.face}
        >
          <Avatar avatarKey={member.avatarKey} size={TOUCH.adult} />
        </Touchable>
      </Row>
      {top}
    </>
  );

  return <Screen inTabs top={header} {...props} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  face: { borderRadius: RADIUS.pill },
});
