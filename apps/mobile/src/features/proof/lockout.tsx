import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useCountdown } from './use-countdown';

interface Lockout {
  remainingTime: string | null;
  /** Starts the countdown for a `sign_in_locked` error and rethrows any other. */
  catchLockout: (error: unknown) => void;
}

export function useLockout(): Lockout {
  const { remainingTime, startCountdown } = useCountdown();
  return {
    remainingTime,
    catchLockout: (error) => {
      if (!hasErrorCode(error, 'sign_in_locked')) throw error;
      startCountdown(Number(error.problem.retryAfterSeconds));
    },
  };
}

export function LockoutNotice({ remainingTime }: Pick<Lockout, 'remainingTime'>): ReactNode {
  if (remainingTime === null) return null;
  return (
    <Notice tone="danger" icon={Lock} title="Sign-in is locked for 15 minutes">
      <Text role="timer" aria-live="off" variant="base">
        Five wrong codes were entered. Try again in {remainingTime}.
      </Text>
    </Notice>
  );
}
