import { roundToMinutes } from '../domain/duration';
import { getLanguage } from './language';

export interface Formatters {
  /** Uses exactly `decimals` decimals or, without it, at most two. */
  formatNumber: (value: number, decimals?: number) => string;
  /** Keeps every decimal, for a value that will be parsed again. */
  formatExactNumber: (value: number) => string;
  /** "640 m", "4.1 km", "128 km". */
  formatDistance: (distanceM: number) => string;
  /** Rounds to 10 m, since the map does not show where a door is. */
  formatWalkDistance: (distanceM: number) => string;
  /** "13 min", "1 h 5 min". A positive duration is at least "1 min". */
  formatDuration: (durationS: number) => string;
  /** Uses exactly `decimals` decimals or, without it, one or two. */
  formatMetres: (lengthM: number, decimals?: number) => string;
  formatTonnes: (weightT: number) => string;
  formatClockTime: (time: Date | number) => string;
  formatDate: (date: Date) => string;
}

/** A locale whose language the app lacks gets British English formats. */
function getFormatLocale(locale: string): string {
  return locale.toLowerCase().startsWith(getLanguage(locale))
    ? locale
    : 'en-GB';
}

function createDecimalFormatter(
  locale: string
): (value: number, minDecimals: number, maxDecimals: number) => string {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formats = new Map<string, Intl.NumberFormat>();
  return (value, minDecimals, maxDecimals) => {
    const key = `${minDecimals}-${maxDecimals}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      });
    formats.set(key, format);
    return format.format(value);
  };
}

function formatDuration(durationS: number): string {
  const totalMinutes = roundToMinutes(durationS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function createFormatters(deviceLocale: string): Formatters {
  const locale = getFormatLocale(deviceLocale);
  const formatDecimal = createDecimalFormatter(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  function formatDistance(distanceM: number): string {
    if (Math.round(distanceM) < 1000) {
      return `${Math.round(distanceM)} m`;
    }
    const decimals = distanceM < 99_950 ? 1 : 0;
    return `${formatDecimal(distanceM / 1000, decimals, decimals)} km`;
  }

  return {
    formatNumber: (value, decimals) =>
      formatDecimal(value, decimals ?? 0, decimals ?? 2),
    formatExactNumber: value => formatDecimal(value, 0, 10),
    formatDistance,
    formatWalkDistance: distanceM =>
      formatDistance(Math.round(distanceM / 10) * 10),
    formatDuration,
    formatMetres: (lengthM, decimals) =>
      `${formatDecimal(lengthM, decimals ?? 1, decimals ?? 2)} m`,
    formatTonnes: weightT => `${formatDecimal(weightT, 0, 2)} t`,
    formatClockTime: time => timeFormat.format(time),
    formatDate: date => dateFormat.format(date),
  };
}
