import { describeError } from '@/api/describeError';
import { type ApiError, hasErrorCode } from '@/api/errors';
import { useConfirm } from '@/hooks/useConfirm';
import { useIdentity } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { StackParams } from '@/types/navigation';

export type PurchaseParams = StackParams['InstitutionPurchase'];

export function isShortageError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'seats_exhausted', 'subscription_expired');
}

/** Returns an error handler that offers to buy more, and calls `onPurchase` if an admin agrees. */
export function usePurchasePrompt(
  onPurchase: (params: PurchaseParams) => void,
): (error: Error) => Promise<void> {
  const confirm = useConfirm();
  const toast = useToast();
  const { role } = useIdentity();

  return async error => {
    if (!isShortageError(error)) {
      return;
    }
    const lacksSeats = error.code === 'seats_exhausted';
    const actionLabel = lacksSeats ? 'Buy more seats' : 'Renew the subscription';
    if (role !== 'admin') {
      toast.showError(`Ask an administrator to ${actionLabel.toLowerCase()}.`);
      return;
    }
    const isConfirmed = await confirm({
      title: `${actionLabel}?`,
      message: `${describeError(error)} What you entered is kept while you buy.`,
      confirmLabel: lacksSeats ? 'Buy more' : 'Renew',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      onPurchase({
        subscriptionId: String(error.details.subscriptionId),
        missingSeatCount: lacksSeats ? Number(error.details.missingSeatCount) : undefined,
      });
    }
  };
}
