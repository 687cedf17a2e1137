import {
  GatewayRejectionError,
  type PaymentGateway,
} from '@domain-manager/server/interfaces/payment-gateway';

export type RemoteMethods = Omit<PaymentGateway, 'limits' | 'parseEvent'>;

interface GatewayFault {
  /** Defaults to every method. */
  method?: keyof RemoteMethods;
  /** `timeout_after` performs the call and then discards its response. */
  kind: 'rejection' | 'timeout_before' | 'timeout_after';
  /** The number of calls affected. Defaults to 1. */
  count?: number;
}

export interface FaultControls {
  injectFault(fault: GatewayFault): void;
  clearFaults(): void;
}

export function addFaultInjection(methods: RemoteMethods): RemoteMethods & FaultControls {
  let faults: (GatewayFault & { count: number })[] = [];

  async function callMethod(name: string, call: () => Promise<unknown>): Promise<unknown> {
    const fault = faults.find(({ method = name, count }) => method === name && count > 0);
    if (!fault) return call();
    fault.count -= 1;
    if (fault.kind === 'rejection')
      throw new GatewayRejectionError(`Injected rejection of ${name}`);
    if (fault.kind === 'timeout_after') await call();
    throw new Error(`Injected timeout of ${name}`);
  }

  const entries = Object.entries<(...parameters: never[]) => Promise<unknown>>(methods).map(
    ([name, method]) => [
      name,
      (...parameters: never[]) => callMethod(name, () => method(...parameters)),
    ],
  );
  return {
    ...(Object.fromEntries(entries) as RemoteMethods),
    injectFault(fault) {
      faults.push({ ...fault, count: fault.count ?? 1 });
    },
    clearFaults() {
      faults = [];
    },
  };
}
