import { format } from 'date-fns/format';

/** "6 Jun 2026, 09:30", in the phone's time zone. */
export function formatDateTime(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy, HH:mm');
}
