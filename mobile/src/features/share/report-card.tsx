import type { ReactNode } from 'react';
import type { AnnualReport } from '../../store/annual-report.ts';
import { formatMinutes } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { CardHeading, CardText, useCardLook } from './card-look.tsx';

type Props = { report: AnnualReport; keywords: string[]; name: string | null };

export function ReportCard({ report, keywords, name }: Props): ReactNode {
  const { unit, colors } = useCardLook();
  const format = useFormat();
  const { year, totalMin, bookCount, longestStreak, bestMonth, mostReadBook } = report;
  const rules = { borderColor: colors.outline, borderTopWidth: unit / 2, borderBottomWidth: unit / 2 };

  return (
    <>
      <CardHeading>{name ? `${name}’s ${year} in books` : `${year} in books`}</CardHeading>
      <CardText size={32} font="serifBold">
        {formatMinutes(totalMin)}
      </CardText>

      <Row style={[rules, { alignSelf: 'stretch', paddingVertical: 8 * unit, marginBottom: 4 * unit }]}>
        <Figure value={bookCount.toLocaleString('en')} label={bookCount === 1 ? 'book' : 'books'} />
        <Figure value={String(longestStreak.dayCount)} label="day streak" />
        <Figure value={format.month(bestMonth.from)} label="best month" />
      </Row>

      {mostReadBook && (
        <Column style={{ alignSelf: 'stretch' }}>
          <CardText size={10} tone="muted">
            Most-read book
          </CardText>
          <CardText size={mostReadBook.title.length > 60 ? 12 : 17} font="serifBold">
            {mostReadBook.title}
          </CardText>
        </Column>
      )}
      {keywords.length > 0 && (
        <CardText size={12} font="serif" tone="primary">
          {keywords.join(' · ')}
        </CardText>
      )}
    </>
  );
}

function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column grow>
      <CardText size={17} font="bold">
        {value}
      </CardText>
      <CardText size={10} tone="muted">
        {label}
      </CardText>
    </Column>
  );
}
