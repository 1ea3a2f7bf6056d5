// On Android, constructing an Intl formatter is slow, and one list row needs several.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

export function getDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A formatter keeps the time zone that the phone had at its construction.
  const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
  const formatter = dateFormatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  dateFormatters.set(key, formatter);
  return formatter;
}

export function getNumberFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const formatter = numberFormatters.get(key) ?? new Intl.NumberFormat(undefined, options);
  numberFormatters.set(key, formatter);
  return formatter;
}
