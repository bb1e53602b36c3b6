import moment from 'moment';

export const MINUTE_MS = 60_000;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** 12:48, or 1:02:03 from one hour on. A negative duration reads 00:00. */
export const formatDuration = (durationMs: number): string => {
  const duration = moment.duration(Math.max(0, durationMs));
  const hours = Math.floor(duration.asHours());
  const text = `${padTwoDigits(duration.minutes())}:${padTwoDigits(duration.seconds())}`;
  return hours > 0 ? `${hours}:${text}` : text;
};

/** "8 min" or "2 h 5 min", rounded down. */
export const formatMinutes = (durationMs: number): string => {
  const duration = moment.duration(Math.max(0, durationMs));
  const hours = Math.floor(duration.asHours());
  const minutes = duration.minutes();
  if (hours === 0) {
    return minutes === 0 ? 'under 1 min' : `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

export const formatClockTime = (time: number): string =>
  moment(time).format('HH:mm');

export const formatClockTimeWithSeconds = (time: number): string =>
  moment(time).format('HH:mm:ss');

/** "today 02:41", "yesterday 23:10" or "Jan 3, 2027 14:05". */
export const formatDayAndTime = (time: number | string, now: number): string =>
  moment(time).calendar(now, {
    sameDay: '[today] HH:mm',
    lastDay: '[yesterday] HH:mm',
    lastWeek: 'MMM D HH:mm',
    nextDay: 'MMM D HH:mm',
    nextWeek: 'MMM D HH:mm',
    sameElse: 'MMM D, YYYY HH:mm',
  });
