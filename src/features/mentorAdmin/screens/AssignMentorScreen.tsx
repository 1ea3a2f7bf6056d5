import { type ReactElement, useState } from 'react';

import { Banner, Button, Screen, ScreenHeader } from '@/components';
import { useAssignMentor } from '@/hooks/api/useMentorConnections';
import type { MentorLoad } from '@/hooks/api/useMentors';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount, getFirstName } from '@/utils/text';

import { MentorLoadList } from '../components/MentorLoadList';

export function AssignMentorScreen(): ReactElement {
  const { candidateIds } = useRouteParams<'AssignMentor'>();
  const navigation = useStackNavigation();
  const assignMentor = useAssignMentor();
  const [mentor, setMentor] = useState<MentorLoad>();
  const candidateCountText = formatCount(candidateIds.length, 'candidate');

  function submitSelection(): void {
    if (mentor) {
      assignMentor.mutate(
        { mentorId: mentor.id, candidateIds },
        { onSuccess: () => navigation.goBack() },
      );
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Assign a mentor" backKind="close" />}
      footer={
        <Button
          label={
            mentor
              ? `Assign ${getFirstName(mentor.fullName)} to ${candidateCountText}`
              : 'Choose a mentor'
          }
          isDisabled={!mentor}
          isBusy={assignMentor.isPending}
          onPress={submitSelection}
        />
      }
    >
      <MentorLoadList
        header={
          <Banner
            icon="eye-outline"
            message={`The mentor will see the results of ${candidateCountText} and can message them.`}
          />
        }
        isSelected={({ id }) => id === mentor?.id}
        onPress={setMentor}
      />
    </Screen>
  );
}
