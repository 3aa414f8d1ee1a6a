import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { usePremiumStatus, type PremiumStatus } from '../../../journal/premium-status.ts';
import { SpotArt } from '../../../ui/art/spot-art.tsx';
import { Button } from '../../../ui/button.tsx';
import type { Format } from '../../../ui/format.ts';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { useManageSubscription } from '../../../ui/outside-links.ts';
import { AWAITING_WORDS } from '../../../ui/premium-words.ts';
import { useFormat } from '../../../ui/use-format.ts';

export function PremiumCard(): ReactNode {
  const router = useRouter();
  const format = useFormat();
  const status = usePremiumStatus();
  const manageSubscription = useManageSubscription();

  return (
    <ListCard>
      <ListRow
        leading={<SpotArt name="premium" size={80} />}
        {...describe(status, format)}
        onPress={() => router.navigate('/paywall')}
      />
      {status.isActive && <Button kind="quiet" label="Manage subscription" onPress={manageSubscription} />}
    </ListCard>
  );
}

function describe({ isActive, lastDay, awaits }: PremiumStatus, format: Format): { title: string; detail: string } {
  if (isActive && lastDay) return { title: 'Premium', detail: `Paid until ${format.longDate(lastDay)}` };
  if (awaits) return AWAITING_WORDS[awaits];
  if (lastDay)
    return { title: 'Renew Premium', detail: `It ended on ${format.longDate(lastDay)}. All your reading stays.` };
  return { title: 'Get Premium', detail: 'You are on the free plan. Make room for everyone.' };
}
