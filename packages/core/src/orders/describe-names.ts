import { toDisplayName } from '../names/display-name';

/** For example, "harbor-tea.net and 2 more". */
export function describeNames(firstName: string, nameCount: number): string {
  const displayName = toDisplayName(firstName);
  return nameCount === 1
    ? displayName
    : `${displayName} and ${(nameCount - 1).toLocaleString('en-US')} more`;
}
