import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { uniq } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Notifications } from '../../infrastructure/database/schema.generated';

export type NotificationRow = Selectable<Notifications>;

export interface NotificationContent {
  title: string;
  body: string;
  link: string;
}

/** More notifications than this in one delivery are sent as a single summary. */
export const MAX_SEPARATE_MESSAGE_COUNT = 5;

const listFormat = new Intl.ListFormat('en-GB');

/** Returns, for example, "a.com, b.com and 9,998 more". */
function formatSample(sample: readonly string[], totalCount: number): string {
  const remainingCount = totalCount - sample.length;
  const names = uniq(sample);
  return listFormat.format(
    remainingCount > 0 ? [...names, `${formatCount(remainingCount)} more`] : names,
  );
}

export function formatNotification(row: NotificationRow): NotificationContent {
  const { title, body, link, digestTitle, digestLink, eventCount, sampleNames } = row;
  if (eventCount === 1 || !digestTitle || !digestLink) return { title, body, link };
  return {
    title: digestTitle.replace('{count}', formatCount(eventCount)),
    body: formatSample(
      sampleNames.length > 0 ? sampleNames.map(toDisplayName) : [title],
      eventCount,
    ),
    link: digestLink,
  };
}

export function formatSummary(rows: readonly NotificationRow[]): NotificationContent {
  const titles = rows
    .slice(0, MAX_SEPARATE_MESSAGE_COUNT * 4)
    .map((row) => formatNotification(row).title);
  return {
    title: `${formatCount(rows.length)} new notifications`,
    body: titles.join('\n'),
    link: '/notifications',
  };
}
