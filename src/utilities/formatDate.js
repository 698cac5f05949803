import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const TODAY = 'Today';

/** The time has a point, because file and worksheet names cannot contain a colon. */
export function formatDefaultTitle(date) {
    return `Scan ${format(date, 'd MMM yyyy, HH.mm')}`;
}

/** Formats `isoDate` relative to `now`: "Today", "Yesterday", "8 Jan", "21 Dec 2026". */
export function formatDay(isoDate, now = new Date()) {
    const date = new Date(isoDate);
    const ageInDays = differenceInCalendarDays(now, date);
    if (ageInDays === 0) return TODAY;
    if (ageInDays === 1) return 'Yesterday';
    return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** Like formatDay, with the time for a date of today: "Today, 09:38". */
export function formatListDate(isoDate, now = new Date()) {
    const day = formatDay(isoDate, now);
    return day === TODAY ? `${day}, ${format(new Date(isoDate), 'HH:mm')}` : day;
}
