import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Section } from '../../../ui/section.tsx';
import { Text } from '../../../ui/text.tsx';
import { MeGate } from '../me-gate.tsx';
import CREDITS from './credits.json';

const TITLE = 'Credits';

export function CreditsScreen(): ReactNode {
  return (
    <MeGate title={TITLE}>
      <Screen title={TITLE}>
        <Text tone="muted">With thanks to those whose letters, icons and animals are in this app.</Text>
        <ListCard>
          {CREDITS.works.map(({ name, copyright, licence }) => (
            <ListRow key={name} title={name} detail={`${copyright}\n${licence}`} />
          ))}
        </ListCard>
        {CREDITS.licences.map(({ name, paragraphs }) => (
          <Section key={name} title={name}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="caption" tone="muted">
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
      </Screen>
    </MeGate>
  );
}
