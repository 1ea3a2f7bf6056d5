import type { ReactElement } from 'react';

import {
  Button,
  DetailSkeleton,
  IconButton,
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '@/components';
import { getAccessibleData } from '@/hooks/api/getAccessibleData';
import { useEndConnection, useMentorConnection } from '@/hooks/api/useMentorConnections';
import { useResults } from '@/hooks/api/useReports';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getFirstName } from '@/utils/text';

import { MenteeOverview } from '../components/MenteeOverview';

export function MenteeScreen(): ReactElement {
  const { connectionId, candidateId } = useRouteParams<'Mentee'>();
  const navigation = useStackNavigation();
  const query = useMentorConnection(connectionId);
  const resultsQuery = useResults({ candidateId });
  const connection = getAccessibleData(query);
  const endConnection = useEndConnection(navigation.goBack);

  if (!connection) {
    return (
      <Screen header={<ScreenHeader title="Candidate" />}>
        <ScrollBody>
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        </ScrollBody>
      </Screen>
    );
  }
  const { fullName } = connection.candidate;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Candidate"
          actions={
            <IconButton
              icon="account-remove-outline"
              label="End connection"
              onPress={() => endConnection(connectionId, fullName)}
            />
          }
        />
      }
      footer={
        <Button
          label={`Message ${getFirstName(fullName)}`}
          icon="message-text-outline"
          onPress={() => navigation.navigate('Conversation', { connectionId })}
        />
      }
    >
      <MenteeOverview connection={connection} resultsQuery={resultsQuery} />
    </Screen>
  );
}
