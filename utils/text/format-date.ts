import { format } from 'date-fns/format';

/** Example: "7 Jan 2027", in the phone's time zone. `time` is an ISO string or epoch milliseconds. */
export function formatDate(time: string | number): string {
  return format(time, 'd MMM yyyy');
}

/** Example: "7 Jan 2027, 14:05". */
export function formatDateTime(time: string | number): string {
  return format(time, 'd MMM yyyy, HH:mm');
}
