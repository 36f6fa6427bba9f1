import type { DateFormatter } from './dateFormatter';
import { toLocalDate } from './localDate';

/** Such as "Today, 8:12 AM" or "Dec 22, 9:30 PM". */
export function formatDateTime(
  dateFormatter: DateFormatter,
  time: Date,
  currentDate: string,
): string {
  return `${dateFormatter.formatRelativeDate(toLocalDate(time), currentDate)}, ${dateFormatter.formatTime(time)}`;
}
