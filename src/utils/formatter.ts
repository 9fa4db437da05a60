// All formatting is here, within the Intl subset that Hermes has on both
// platforms: `format` of NumberFormat and DateTimeFormat, without signDisplay.
import {
  addAmountSigns,
  type Language,
  LOCALES,
  METER_VALUE_SCALE,
  MINUTE_MS,
  toDecimalAmount,
} from '@domivo/domain';
import { type ContractZone, createOffsetResolver } from './timeZone';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** An ISO 8601 instant, or Unix milliseconds on the server's clock. */
export type Instant = string | number;

export interface FormatterOptions extends ContractZone {
  language: Language;
  currency: string;
  /** Uses the device's zone instead of the contract's. */
  isDeviceZone?: boolean;
  /** Returns Unix milliseconds on the server's clock. */
  getServerTime(): number;
}

interface AmountOptions {
  hasPlusSign?: boolean;
  /** Omits the decimals of a whole amount. */
  isCompact?: boolean;
  /** Defaults to the contract's. */
  currency?: string;
}

export interface Formatter {
  /** As in "−1,350.00 ₽". Zero has no sign. */
  formatAmount(amountMinorUnits: number, options?: AmountOptions): string;
  /** The text for an amount field, as in "1350" or "1350.50". */
  formatAmountInput(amountMinorUnits: number): string;
  /** Formats thousandths as "8412.5". Grouping would look like decimals. */
  formatMeterValue(thousandths: number): string;
  /** Formats YYYY-MM-DD as "4 March", with the year unless it is this one. */
  formatDate(date: string): string;
  /** As in "4 Mar, 14:00", with the year unless it is this one. */
  formatDateTime(instant: Instant, options?: { hasSeconds: boolean }): string;
  /** As in "14:00", without a zone label. */
  formatTime(instant: Instant): string;
  /** As in "4 March 2025, 14:00". */
  formatFullDateTime(instant: Instant): string;
  /** Formats YYYY-MM as "March 2025". */
  formatMonth(month: string): string;
  /** Today in the contract's zone, as YYYY-MM-DD. */
  getCurrentDate(): string;
  /** This month in the contract's zone, as YYYY-MM. */
  getCurrentMonth(): string;
}

/** Formats a count of seconds as "m:ss", or a count of minutes as "h:mm". */
export function formatDuration(unitCount: number): string {
  return `${Math.floor(unitCount / 60)}:${String(unitCount % 60).padStart(2, '0')}`;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = formatDuration(Math.abs(offsetMinutes)).replace(':00', '');
  return `UTC${offsetMinutes < 0 ? MINUS_SIGN : '+'}${hours}`;
}

function removeZeroDecimals(number: string): string {
  return number.replace(/[.,]00$/, '');
}

/** Times are in the contract's zone, labelled when the device's differs. */
export function createFormatter(options: FormatterOptions): Formatter {
  const locale = LOCALES[options.language];
  const getOffsetMinutes = options.isDeviceZone
    ? (timeMs: number): number => -new Date(timeMs).getTimezoneOffset()
    : createOffsetResolver(options);

  const decimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const amountFormat = new Intl.NumberFormat(locale, decimals);
  const inputFormat = new Intl.NumberFormat(locale, {
    ...decimals,
    useGrouping: false,
  });
  const meterFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 3,
    useGrouping: false,
  });

  const createDateFormat = (
    fields: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...fields, timeZone: 'UTC' });
  const longDayFormat = createDateFormat({ day: 'numeric', month: 'long' });
  const shortDayFormat = createDateFormat({ day: 'numeric', month: 'short' });
  const monthFormat = createDateFormat({ month: 'long' });

  /** Returns the contract's calendar date and labelled time at `instant`. */
  function getWallClock(
    instant: Instant,
    hasSeconds = false,
  ): { date: string; time: string } {
    const deviceDate = new Date(instant);
    const offsetMinutes = getOffsetMinutes(deviceDate.getTime());
    const isoText = new Date(
      deviceDate.getTime() + offsetMinutes * MINUTE_MS,
    ).toISOString();
    const zoneLabel =
      offsetMinutes === -deviceDate.getTimezoneOffset()
        ? ''
        : NO_BREAK_SPACE + formatUtcOffset(offsetMinutes);
    return {
      date: isoText.slice(0, 10),
      time: isoText.slice(11, hasSeconds ? 19 : 16) + zoneLabel,
    };
  }

  function getCurrentDate(): string {
    return getWallClock(options.getServerTime()).date;
  }

  function formatDay(
    date: string,
    dayFormat: Intl.DateTimeFormat,
    isYearRequired = false,
  ): string {
    const year = date.slice(0, 4);
    const day = dayFormat.format(new Date(date));
    return isYearRequired || !getCurrentDate().startsWith(year)
      ? `${day} ${year}`
      : day;
  }

  function formatAmount(
    amountMinorUnits: number,
    { hasPlusSign, isCompact, currency = options.currency }: AmountOptions = {},
  ): string {
    const fullNumber = amountFormat.format(
      toDecimalAmount(Math.abs(amountMinorUnits)),
    );
    const number = isCompact ? removeZeroDecimals(fullNumber) : fullNumber;
    return addAmountSigns(number, amountMinorUnits, {
      currency,
      hasPlusSign,
      language: options.language,
    });
  }

  return {
    formatAmount,
    formatAmountInput: amountMinorUnits =>
      removeZeroDecimals(inputFormat.format(toDecimalAmount(amountMinorUnits))),
    formatMeterValue: thousandths =>
      meterFormat.format(thousandths / METER_VALUE_SCALE),
    formatDate: date => formatDay(date, longDayFormat),
    formatTime: instant => getWallClock(instant).time.slice(0, 5),
    formatDateTime(instant, timeOptions) {
      const { date, time } = getWallClock(instant, timeOptions?.hasSeconds);
      return `${formatDay(date, shortDayFormat)}, ${time}`;
    },
    formatFullDateTime(instant) {
      const { date, time } = getWallClock(instant);
      return `${formatDay(date, longDayFormat, true)}, ${time}`;
    },
    formatMonth(month) {
      const name = monthFormat.format(new Date(`${month}-01`));
      return `${name.charAt(0).toUpperCase()}${name.slice(1)} ${month.slice(0, 4)}`;
    },
    getCurrentDate,
    getCurrentMonth: () => getCurrentDate().slice(0, 7),
  };
}

/** Formats YYYY-MM-DD as "4 March 2025". It needs no contract. */
export function formatFullDate(language: Language, date: string): string {
  return new Intl.DateTimeFormat(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(new Date(date));
}
