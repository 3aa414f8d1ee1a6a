import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../journal/journal.ts';
import { useServices } from '../../services.ts';
import { BadgeAnimation } from '../../ui/art/badge-animation.tsx';
import { LevelUpAnimation } from '../../ui/art/level-up-animation.tsx';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import { Row } from '../../ui/layout.tsx';
import { useToast } from '../../ui/toast/toasts.tsx';
import { announcementsOf, type Announcement } from './announcements.ts';
import { watchGrowth } from './watch-growth.ts';

const ART_SIZE = 96;

/** Awards badges and announces new ones and new levels, whichever screen is open. */
export function Celebrations(): null {
  const store = useStore();
  const showToast = useToast();
  const { monitor } = useServices();

  useEffect(
    () =>
      watchGrowth(store, {
        onNews(news) {
          for (const { title, message, ...gained } of announcementsOf(news)) {
            showToast({ title, message, art: <Flourish {...gained} />, mustBeSeen: true });
          }
        },
        onError: (error) => monitor.report('store', error),
      }),
    [store, showToast, monitor],
  );

  return null;
}

/** The animation and the haptic, which both start when the toast's turn comes. */
function Flourish({ level, badgeCodes = [] }: Pick<Announcement, 'level' | 'badgeCodes'>): ReactNode {
  const { haptics } = useServices();
  const badgesPerRow = Math.ceil(Math.sqrt(badgeCodes.length));

  useEffect(() => {
    haptics.celebrated();
  }, [haptics]);

  return (
    <Row wrap centered style={styles.art}>
      {level && <LevelUpAnimation level={level} size={ART_SIZE} />}
      {badgeCodes.map((code) => {
        const { kind, rank } = BADGE_WORDS[code];
        return <BadgeAnimation key={code} kind={kind} rank={rank} size={ART_SIZE / badgesPerRow} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  art: { width: ART_SIZE },
});
