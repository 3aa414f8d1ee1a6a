import type { Day } from '@journal/domain/days';
import type { Plan } from '@journal/domain/documents';
import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { listPlans } from '../../store/plans.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { memberScreenTitle } from '../../ui/format.ts';
import { LIST_PROPS, Screen } from '../../ui/screen.tsx';
import { PlanCard } from './plan-card.tsx';

export function PlansScreen(): ReactNode {
  const member = useRouteMember();
  const router = useRouter();
  const today = useToday();
  const plans = useJournalQuery(['plans', member.id], (db) => listPlans(db, member.id));

  const title = memberScreenTitle(member.name, 'plans');
  const footer = (
    <Button
      label="New plan"
      icon={PlusIcon}
      onPress={() => router.navigate({ pathname: '/plan', params: { memberId: member.id } })}
    />
  );

  if (plans?.length === 0) {
    return (
      <Screen title={title} footer={footer}>
        <EmptyState
          art="plans"
          title="A little every day"
          message="Choose a few minutes a day, and watch the calendar fill up."
        />
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={footer} body="list">
      <FlashList
        {...LIST_PROPS}
        data={nearestFirst(plans ?? [], today)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PlanCard key={item.id} plan={item} />}
      />
    </Screen>
  );
}

/** The open plans, the soonest to end first, and then those that are over, the latest first. */
function nearestFirst(latestFirst: Plan[], today: Day): Plan[] {
  const [open, over] = partition(latestFirst, ({ endDate }) => endDate >= today);
  return [...open.reverse(), ...over];
}
