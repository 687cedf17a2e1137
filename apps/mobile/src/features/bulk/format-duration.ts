import { formatCount } from '@domain-manager/core/text/format-count';

/** Rounds an estimate to "20 seconds", "3 min" or "2 h 10 min". */
export function formatDuration(seconds: number): string {
  if (seconds <= 55) return formatCount(Math.max(1, Math.ceil(seconds / 5)) * 5, 'second');
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
