import { type ReactElement, useEffect } from 'react';

import {
  BrandHeader,
  Button,
  Column,
  EmptyState,
  IconButton,
  IconCircle,
  ListCard,
  ListRow,
  Logo,
  Row,
  Screen,
  Section,
  Text,
} from '@/components';
import { useRuntime } from '@/hooks/useRuntime';
import { useIdentity } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getFirstName } from '@/utils/text';

import { MembershipList } from '../components/joining/MembershipList';

/** The first screen of a user who belongs to no institution yet. */
export function WelcomeScreen(): ReactElement {
  const { user } = useIdentity();
  const navigation = useStackNavigation();
  const signOut = useSignOut();

  useEffect(() => {
    if (user.isFounder) {
      navigation.navigate('InstitutionWizard');
    }
  }, [navigation, user.isFounder]);

  return (
    <Screen
      header={
        <BrandHeader>
          <Row>
            <Logo />
            <Column isFilling>
              <Text variant="small" weight="regular" color="onPrimary" numberOfLines={1}>
                {user.email}
              </Text>
              <Text role="heading" variant="title" color="onPrimary" numberOfLines={2}>
                Welcome, {getFirstName(user.fullName)}
              </Text>
            </Column>
            <IconButton
              icon="account-circle-outline"
              label="Profile"
              color="onPrimary"
              onPress={() => navigation.navigate('Account')}
            />
          </Row>
        </BrandHeader>
      }
      footer={<Button label="Sign out" icon="logout" variant="secondary" onPress={signOut} />}
    >
      <MembershipList
        header={
          <Column gap="xl">
            <StartOptions />
            <Section title="Your invitations" />
          </Column>
        }
        empty={
          <EmptyState
            icon="email-open-outline"
            title="No invitations yet"
            message={`Ask your institution to invite ${user.email}, then pull down to refresh.`}
          />
        }
      />
    </Screen>
  );
}

function StartOptions(): ReactElement {
  const navigation = useStackNavigation();
  const canFound = useRuntime().config.institutionCode === null;
  return (
    <Section title="Get started">
      <ListCard>
        <ListRow
          title="Join with a code"
          subtitle="From your school, employer or trainer"
          leading={<IconCircle icon="ticket-confirmation-outline" />}
          onPress={() => navigation.navigate('EnterCode')}
        />
        {canFound && (
          <ListRow
            title="Set up a career center"
            subtitle="Run assessments under your own brand"
            leading={<IconCircle icon="office-building-outline" tone="accent" />}
            onPress={() => navigation.navigate('InstitutionWizard')}
          />
        )}
        <ListRow
          title="Ask for help"
          subtitle="Write to our support team"
          leading={<IconCircle icon="lifebuoy" tone="warning" />}
          onPress={() => navigation.navigate('Support')}
        />
      </ListCard>
    </Section>
  );
}
