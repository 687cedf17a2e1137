import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '@/api/api-error';
import type { InquiryThread } from './inquiry-queries';

type ExpectedOffer = Pick<InquiryThread, 'offerMinor' | 'status'>;

/**
 * Returns a function that sends an answer to the offer as it was on mount, whatever a refetch has
 * brought since. A refusal names the current offer, so the next attempt answers that one.
 */
export function useOfferPrecondition({
  offerMinor,
  status,
}: InquiryThread): (sendAnswer: (expected: ExpectedOffer) => Promise<unknown>) => Promise<void> {
  const queryClient = useQueryClient();
  const [expected, setExpected] = useState({ offerMinor, status });
  return async (sendAnswer) => {
    await sendAnswer(expected).catch((error: unknown) => {
      if (hasErrorCode(error, 'offer_changed')) {
        setExpected(error.problem.current as ExpectedOffer);
        void queryClient.invalidateQueries({ queryKey: ['inquiries'] });
      }
      throw error;
    });
  };
}
