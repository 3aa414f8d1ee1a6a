import { dayAt } from '@journal/domain/days';
import { levelAt } from '@journal/domain/levels';
import { plural } from '@journal/domain/text';
import type { ReactNode } from 'react';
import { useServices } from '../../services.ts';
import type { EarnedBadge } from '../../store/badges.ts';
import type { Journey } from '../../store/journey.ts';
import { BadgeArt } from '../../ui/art/badge-art.tsx';
import { LevelArt } from '../../ui/art/level-art.tsx';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import { formatMinutes } from '../../ui/format.ts';
import { useFormat } from '../../ui/use-format.ts';
import { CardHeading, CardText, useCardLook } from './card-look.tsx';

export function LevelCard({ journey, name }: { journey: Journey; name: string | null }): ReactNode {
  const { unit, scheme } = useCardLook();
  const format = useFormat();
  const { totalMin, booksReadToEnd, steps } = journey;
  const level = levelAt(totalMin).name;
  const firstDay = steps[0]?.reachedOn;

  return (
    <>
      <CardHeading>{name ? `${name}’s reading journey` : 'A reading journey'}</CardHeading>
      <LevelArt level={level} size={120 * unit} scheme={scheme} />
      <CardText size={28} font="serifBold">
        {level}
      </CardText>
      <CardText size={13} font="bold">
        {formatMinutes(totalMin)} of reading
        {booksReadToEnd > 0 && `\n${plural(booksReadToEnd, 'book')} read to the end`}
      </CardText>
      {firstDay && (
        <CardText size={11} tone="muted">
          Growing since {format.longDate(firstDay)}
        </CardText>
      )}
    </>
  );
}

export function BadgeCard({ badge, name }: { badge: EarnedBadge; name: string | null }): ReactNode {
  const { unit, scheme } = useCardLook();
  const { clock } = useServices();
  const format = useFormat();
  const words = BADGE_WORDS[badge.code];

  return (
    <>
      <CardHeading>{name ? `${name} earned a badge` : 'A badge was earned'}</CardHeading>
      <BadgeArt earned kind={words.kind} rank={words.rank} size={124 * unit} scheme={scheme} />
      <CardText size={28} font="serifBold">
        {words.name}
      </CardText>
      <CardText size={13} font="bold">
        {words.sentence}
      </CardText>
      <CardText size={11} tone="muted">
        {format.longDate(dayAt(Date.parse(badge.earnedAt), clock.zone))}
      </CardText>
    </>
  );
}
