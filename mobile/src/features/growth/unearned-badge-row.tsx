import type { ReactNode } from 'react';
import { BadgeArt } from '../../ui/art/badge-art.tsx';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import type { UnearnedBadge } from './badge-collection.ts';

export function UnearnedBadgeRow({ badge }: { badge: UnearnedBadge }): ReactNode {
  const { code, count, target } = badge;
  const { name, sentence, goal = sentence, kind, rank } = BADGE_WORDS[code];
  const soFar = kind === 'time' ? `${Math.floor(count / 60)} of ${target / 60}` : `${count} of ${target}`;

  return (
    <Row accessible stacks aria-label={`${name}, ${goal}, ${soFar} so far`} gap="md">
      <BadgeArt kind={kind} rank={rank} earned={false} size={72} />
      <Column grow gap="xs">
        <Column>
          <Spread>
            <Text variant="strong">{name}</Text>
            <Text variant="label">{soFar}</Text>
          </Spread>
          <Text variant="caption" tone="muted">
            {goal}
          </Text>
        </Column>
        <Column aria-hidden>
          <ProgressBar label={`Progress to ${name}`} progress={count / target} />
        </Column>
      </Column>
    </Row>
  );
}
