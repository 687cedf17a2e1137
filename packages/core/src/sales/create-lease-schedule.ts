import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { calculateInstallmentAmounts } from './lease-schedule';

interface ScheduledInstallment {
  /** Starts at 1. */
  number: number;
  amountMinor: number;
  dueAt: Date;
}

/** Each due date is computed from `startsAt`, so a lease from 31 January is due on 31 March. */
export function createLeaseSchedule(
  priceMinor: number,
  monthCount: number,
  startsAt: Date,
): ScheduledInstallment[] {
  return calculateInstallmentAmounts(priceMinor, monthCount).map((amountMinor, index) => ({
    number: index + 1,
    amountMinor,
    dueAt: new Date(addMonths(startsAt, index, { in: utc })),
  }));
}
