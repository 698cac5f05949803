import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** The time has a point, because file and worksheet names cannot contain a colon. */
export function formatDefaultTitle(date) {
    return `Scan ${format(date, 'd MMM yyyy, HH.mm')}`;
}

/** Formats `isoDate` relative to `now`: "Today, 09:38", "Yesterday", "8 Jan", "21 Dec 2026". */
export function formatListDate(isoDate, now = new Date()) {
    const date = new Date(isoDate);
    const ageInDays = differenceInCalendarDays(now, date);
    if (ageInDays === 0) return `Today, ${format(date, 'HH:mm')}`;
    if (ageInDays === 1) return 'Yesterday';
    return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}
