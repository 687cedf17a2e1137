import { Redirect, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/api/session';
import { ScreenStack } from './screen-stack';

/** Matches a route of this app and excludes `//host`, so that `next` cannot name another site. */
const APP_PATH_PATTERN = /^\/[a-z]/;

export function SignedOutLayout(): ReactNode {
  const status = useSession((session) => session.status);
  const { next } = useGlobalSearchParams();
  if (status === 'restoring') return null;
  if (status === 'signed-out') return <ScreenStack />;
  return (
    <Redirect href={typeof next === 'string' && APP_PATH_PATTERN.test(next) ? next : '/domains'} />
  );
}
