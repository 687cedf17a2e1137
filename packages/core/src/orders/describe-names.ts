import { toDisplayName } from '../names/display-name';
import { formatCount } from '../text/format-count';

/** For example, "harbor-tea.net and 2 more". */
export function describeNames(firstName: string, nameCount: number): string {
  const displayName = toDisplayName(firstName);
  return nameCount === 1 ? displayName : `${displayName} and ${formatCount(nameCount - 1)} more`;
}
