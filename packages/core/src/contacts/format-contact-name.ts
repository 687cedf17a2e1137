import type { Contact } from './contact';

export function formatContactName({ firstName, lastName, organization }: Contact): string {
  return [`${firstName} ${lastName}`, organization].filter(Boolean).join(', ');
}
