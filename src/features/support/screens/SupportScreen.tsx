import type { ReactElement } from 'react';

import {
  Button,
  Column,
  EmptyState,
  HeroCard,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { useTickets } from '@/hooks/api/useTickets';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { TicketRow } from '../components/TicketRow';

export function SupportScreen(): ReactElement {
  const navigation = useStackNavigation();
  const query = useTickets();
  return (
    <Screen header={<ScreenHeader title="Support" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={ticket => ticket.id}
        getSectionTitle={() => 'Your tickets'}
        renderRow={ticket => <TicketRow ticket={ticket} />}
        header={
          <HeroCard>
            <Column gap="xs">
              <Text variant="heading" color="onPrimary">
                How can we help?
              </Text>
              <Text color="onPrimary">
                Tell us what happened. We answer here and let you know by email.
              </Text>
            </Column>
            <Column align="flex-start">
              <Button
                label="New ticket"
                icon="plus"
                variant="inverse"
                isCompact
                onPress={() => navigation.navigate('NewTicket')}
              />
            </Column>
          </HeroCard>
        }
        empty={
          <EmptyState
            icon="lifebuoy"
            title="No tickets yet"
            message="Your questions and our answers will be kept here."
          />
        }
      />
    </Screen>
  );
}
