import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, EmptyState, FormSkeleton, QueryBody, Screen, ScreenHeader } from '@/components';
import {
  type MentorProfile,
  useMentorProfile,
  useSaveMentorAvailability,
} from '@/hooks/api/useMentors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { BlockedDatesEditor } from '../components/BlockedDatesEditor';
import { TimeZoneField } from '../components/TimeZoneField';
import { WeeklyHoursEditor } from '../components/WeeklyHoursEditor';

export function MentorAvailabilityScreen(): ReactElement {
  const navigation = useStackNavigation();
  const query = useMentorProfile();
  const saveAvailability = useSaveMentorAvailability();
  const [draft, setDraft] = useState<Schemas['MentorAvailability'] | null>(null);
  const leaveScreen = useDiscardGuard(draft !== null);

  function renderEditor(profile: MentorProfile): ReactElement {
    const { timeZone, windows, blockedDates } = draft ?? profile;
    function updateDraft(changes: Partial<Schemas['MentorAvailability']>): void {
      setDraft({ timeZone, windows, blockedDates, ...changes });
    }
    return (
      <>
        <TimeZoneField value={timeZone} onChange={value => updateDraft({ timeZone: value })} />
        <WeeklyHoursEditor
          windows={windows}
          sessionLengthMin={profile.sessionLengthMin}
          onChange={value => updateDraft({ windows: value })}
        />
        <BlockedDatesEditor
          dates={blockedDates}
          onChange={value => updateDraft({ blockedDates: value })}
        />
      </>
    );
  }

  // Right after a profile is created, the cache still holds none.
  const missingProfile = query.isFetching ? (
    <FormSkeleton />
  ) : (
    <EmptyState
      icon="card-account-details-outline"
      title="Start with your profile"
      message="It sets the length of your sessions. Your hours come next."
      action={{ label: 'Create your profile', onPress: () => navigation.replace('MentorProfile') }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Availability" backKind="close" />}
      footer={
        query.data && (
          <Button
            label="Save availability"
            isDisabled={!draft}
            isBusy={saveAvailability.isPending}
            onPress={() =>
              draft && saveAvailability.mutate(draft, { onSuccess: () => leaveScreen() })
            }
          />
        )
      }
    >
      <QueryBody query={query} skeleton={<FormSkeleton />}>
        {profile => (profile ? renderEditor(profile) : missingProfile)}
      </QueryBody>
    </Screen>
  );
}
