import type { Schemas } from '@/api/types';
import type { SheetAction } from '@/components';
import { useCancelAttempt } from '@/hooks/api/useAssignments';
import { useRestartAttempt } from '@/hooks/api/useAttempts';
import { useSendReminders } from '@/hooks/api/useReminders';
import { useConfirm } from '@/hooks/useConfirm';
import { useStackNavigation } from '@/hooks/useStackNavigation';

type Participant = Schemas['Participant'];

/** Returns a function that lists what staff can do with one participant in their current state. */
export function useParticipantActions(
  assignment: Schemas['AssignmentSummary'],
  onEditExtraTime: (participant: Participant) => void,
): (participant: Participant) => SheetAction[] {
  const { navigate } = useStackNavigation();
  const confirm = useConfirm();
  const cancelAttempt = useCancelAttempt();
  const restartAttempt = useRestartAttempt();
  const sendReminders = useSendReminders();
  const assignmentId = assignment.id;

  async function confirmCancellation({ fullName, attemptId }: Participant): Promise<void> {
    const isConfirmed = await confirm({
      title: `Cancel the invitation of ${fullName}?`,
      message: 'They can no longer take this assessment. If it used a seat, you get the seat back.',
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelAttempt.mutate(attemptId);
    }
  }

  async function confirmRestart({ fullName, attemptId }: Participant): Promise<void> {
    const isConfirmed = await confirm({
      title: `Let ${fullName} start again?`,
      message: 'They have no answers yet, and get the full time on the same seat and payment.',
      confirmLabel: 'Restart',
    });
    if (isConfirmed) {
      restartAttempt.mutate(attemptId);
    }
  }

  return participant => {
    const { attemptId, candidateId, state, stage } = participant;
    const isOpen = !participant.isDeactivated && (stage === 'invited' || stage === 'started');
    const actions: (SheetAction | false)[] = [
      state === 'scored' && {
        label: 'Open report',
        icon: 'chart-box-outline',
        onPress: () => navigate('IndividualReport', { attemptId }),
      },
      state === 'submitted' && {
        label: 'Review late submission',
        icon: 'clock-alert-outline',
        onPress: () => navigate('LateSubmissions', { assignmentId }),
      },
      isOpen && {
        label: 'Send a reminder',
        icon: 'bell-ring-outline',
        onPress: () => sendReminders.mutate({ assignmentId, candidateIds: [candidateId] }),
      },
      isOpen &&
        assignment.assessment.isTimed && {
          label: 'Give extra time',
          icon: 'timer-plus-outline',
          onPress: () => onEditExtraTime(participant),
        },
      state === 'started' &&
        participant.answeredCount === 0 && {
          label: 'Restart attempt',
          icon: 'restart',
          onPress: () => confirmRestart(participant),
        },
      {
        label: 'View candidate',
        icon: 'account-outline',
        onPress: () => navigate('CandidateDetail', { candidateId }),
      },
      participant.isCancellable && {
        label: 'Cancel invitation',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => confirmCancellation(participant),
      },
    ];
    return actions.filter(action => action !== false);
  };
}
