import { useLocalSearchParams } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ReactNode } from 'react';
import { useRouteMember } from '../../journal/members.ts';
import { useLoadedOnce } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListCard } from '../../ui/list-row.tsx';
import { LoadingOrGone } from '../../ui/loading-or-gone.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useOpenSettings } from '../../ui/outside-links.ts';
import { ParentGate } from '../../ui/parent-gate.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { BackdropPicker } from './backdrop-picker.tsx';
import { CardFrame, FIRST_BACKDROP } from './card-frame.tsx';
import { readCardSubject, type CardParams, type CardSubject } from './card-subject.ts';
import { ExcerptCard } from './excerpt-card.tsx';
import { BadgeCard, LevelCard } from './growth-cards.tsx';
import { ReportCard } from './report-card.tsx';
import { useCardExport } from './use-card-export.ts';

const TITLE = 'Share a card';
const GONE = {
  art: 'search',
  title: 'Nothing to share',
  message: 'It may have been deleted on another phone.',
} as const;

export function ShareScreen(): ReactNode {
  const params = useLocalSearchParams<CardParams>();
  const { clock, locale } = useServices();
  const member = useRouteMember();
  const phone = { today: useToday(), language: locale().language, zone: clock.zone };
  const subject = useLoadedOnce((db) => readCardSubject(db, member.id, params, phone));

  return (
    <ParentGate title={TITLE} reason="Unlock to share">
      {subject ? (
        <Composer subject={subject} memberName={member.name} />
      ) : (
        <LoadingOrGone title={TITLE} isGone={subject === null} whenGone={GONE} />
      )}
    </ParentGate>
  );
}

function Composer({ subject, memberName }: { subject: CardSubject; memberName: string }): ReactNode {
  const openSettings = useOpenSettings();
  const { cardRef, share, save, isPhotosDenied } = useCardExport();
  const [backdrop, setBackdrop] = useState(FIRST_BACKDROP);
  const [showsName, setShowsName] = useState(true);

  const footer = (
    <>
      {isPhotosDenied && (
        <Notice tone="warning" action={{ label: 'Open Settings', onPress: openSettings }}>
          Saving to Photos is switched off for this app. You can still share the card.
        </Notice>
      )}
      <Row stacks gap="sm">
        <Button grow kind="secondary" label="Save" icon={DownloadSimpleIcon} onPress={save.run} busy={save.isRunning} />
        <Button grow label="Share" icon={ExportIcon} onPress={share.run} busy={share.isRunning} />
      </Row>
    </>
  );

  // The choices come first, since a long excerpt's card is many screens tall.
  return (
    <Screen title={TITLE} footer={footer}>
      <BackdropPicker chosen={backdrop} onChoose={setBackdrop} />
      <ListCard>
        <SwitchRow title={`Show ${memberName}’s name`} value={showsName} onChange={setShowsName} />
      </ListCard>
      <CardFrame ref={cardRef} backdrop={backdrop}>
        <CardContent subject={subject} name={showsName ? memberName : null} />
      </CardFrame>
    </Screen>
  );
}

function CardContent({ subject, name }: { subject: CardSubject; name: string | null }): ReactNode {
  switch (subject.source) {
    case 'level':
      return <LevelCard {...subject} name={name} />;
    case 'badge':
      return <BadgeCard {...subject} name={name} />;
    case 'report':
      return <ReportCard {...subject} name={name} />;
    case 'excerpt':
      return <ExcerptCard {...subject} name={name} />;
  }
}
