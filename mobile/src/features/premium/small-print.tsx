import type { ReactNode } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { STORE_NAMES, useManageSubscription, useOpenPage } from '../../ui/outside-links.ts';
import { Text } from '../../ui/text.tsx';

/** The terms and links that both stores require beside a subscription's price. */
export function SmallPrint(): ReactNode {
  const { purchases } = useServices();
  const openPage = useOpenPage();
  const manageSubscription = useManageSubscription();

  return (
    <Column>
      <Text variant="caption" tone="muted" centered>
        You pay through {STORE_NAMES[purchases.store]}. Premium renews for the same period and price unless you cancel
        there at least 24 hours before it ends. If it ends, every member and all of their reading stay.
      </Text>
      <Row wrap centered>
        <Button kind="quiet" label="Terms" onPress={() => openPage('terms')} />
        <Button kind="quiet" label="Privacy" onPress={() => openPage('privacy')} />
        <Button kind="quiet" label="Manage" onPress={manageSubscription} />
      </Row>
    </Column>
  );
}
