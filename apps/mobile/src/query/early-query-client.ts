import type { QueryClient } from '@tanstack/react-query';
import { useSession } from '@/api/session';
import { createQueryClient } from './create-query-client';

let earlyClient: QueryClient | undefined;

/** Creates the account's query client before the first render. It ends with the session of `userId`. */
export function createEarlyQueryClient(userId: string): QueryClient {
  earlyClient = createQueryClient();
  useSession.subscribe(({ user }) => {
    if (user?.id !== userId) earlyClient = undefined;
  });
  return earlyClient;
}

export function getEarlyQueryClient(): QueryClient | undefined {
  return earlyClient;
}
