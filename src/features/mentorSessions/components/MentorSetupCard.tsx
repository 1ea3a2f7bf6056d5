import type { ReactElement } from 'react';

import { Button, Card, Column, IconCircle, Row, Text } from '@/components';
import { useMentorProfile } from '@/hooks/api/useMentors';
import { useStackNavigation } from '@/hooks/useStackNavigation';

const PROFILE_STEP = {
  screen: 'MentorProfile',
  icon: 'card-account-details-outline',
  title: 'Let candidates find you',
  message: 'Say what you do and which interests you can advise on. It takes two minutes.',
  actionLabel: 'Create your profile',
} as const;

const AVAILABILITY_STEP = {
  screen: 'MentorAvailability',
  icon: 'calendar-clock-outline',
  title: 'When are you free?',
  message: 'Candidates can request a session once you have weekly hours.',
  actionLabel: 'Set your hours',
} as const;

/** The next step towards being bookable. Renders nothing once there is none. */
export function MentorSetupCard(): ReactElement | null {
  const navigation = useStackNavigation();
  const { data: profile } = useMentorProfile();
  if (profile === undefined || profile?.windows.length) {
    return null;
  }
  const step = profile ? AVAILABILITY_STEP : PROFILE_STEP;
  return (
    <Card>
      <Row>
        <IconCircle icon={step.icon} size={48} />
        <Column isFilling>
          <Text variant="title">{step.title}</Text>
          <Text variant="caption" color="muted">
            {step.message}
          </Text>
        </Column>
      </Row>
      <Button label={step.actionLabel} onPress={() => navigation.navigate(step.screen)} />
    </Card>
  );
}
