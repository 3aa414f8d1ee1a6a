import type { Period } from '@journal/domain/api/purchases';
import { percentSaved } from '@journal/domain/savings';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useState, type ReactNode } from 'react';
import type { PremiumStatus } from '../../journal/premium-status.ts';
import { useServices } from '../../services.ts';
import { AwaitingServer } from '../../ui/awaiting-server.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Points } from '../../ui/points.tsx';
import { AWAITING_WORDS } from '../../ui/premium-words.ts';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { Benefits } from './benefits.tsx';
import { OfferHeading } from './offer-heading.tsx';
import { PeriodOption, priceOf } from './period-option.tsx';
import { SmallPrint } from './small-print.tsx';
import { useBuying } from './use-buying.ts';
import { useProducts } from './use-products.ts';

export function Offer({ awaits }: Pick<PremiumStatus, 'awaits'>): ReactNode {
  const { haptics } = useServices();
  const { buy, restore, problem } = useBuying();
  const forSale = useProducts();
  const [period, setPeriod] = useState<Period>('yearly');
  const products = forSale.reply ?? [];
  const chosen = products.find((product) => product.period === period) ?? products[0];
  useAnnouncement(awaits && AWAITING_WORDS[awaits].title);

  function choose(next: Period): void {
    haptics.selected();
    setPeriod(next);
  }

  const restoreButton = (
    <Button kind="quiet" label="Restore" onPress={restore.run} busy={restore.isRunning} disabled={buy.isRunning} />
  );

  const footer = (
    <>
      {problem && <Notice tone="danger">{problem}</Notice>}
      {awaits && (
        <Card>
          <Points points={[{ icon: HourglassIcon, ...AWAITING_WORDS[awaits] }]} />
        </Card>
      )}
      {chosen && awaits !== 'delivery' && (
        <>
          <Button
            label="Buy"
            onPress={() => buy.run(chosen.period)}
            busy={buy.isRunning}
            disabled={restore.isRunning}
          />
          <Text variant="caption" tone="muted" centered>
            {priceOf(chosen)}, until you cancel
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen title="" headerRight={restoreButton} footer={footer}>
      <OfferHeading />
      <Benefits />
      <Column role="radiogroup" gap="sm">
        {!forSale.reply && <AwaitingServer query={forSale} />}
        {products.map((product) => (
          <PeriodOption
            key={product.period}
            product={product}
            percentSaved={percentSaved(product, products)}
            selected={product === chosen}
            onPress={() => choose(product.period)}
          />
        ))}
      </Column>
      <SmallPrint />
    </Screen>
  );
}
