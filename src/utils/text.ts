export const UNKNOWN_VALUE = '–';

const MAX_SHORT_NAME_LENGTH = 32;
const MAX_SHORT_EMAIL_LENGTH = 22;
const ZERO_WIDTH_SPACE = '\u200B';

const numberFormat = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats `value`, or returns a dash while it has not loaded. */
export function formatOptionalNumber(value: number | undefined): string {
  return value === undefined ? UNKNOWN_VALUE : formatNumber(value);
}

/** "1 candidate", "2,400 candidates" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function calculateRatio(part: number, total: number): number {
  return total === 0 ? 0 : part / total;
}

/** Never rounds an unfinished `ratio` up to "100%". */
export function formatPercent(ratio: number): string {
  return `${ratio < 1 ? Math.min(Math.round(ratio * 100), 99) : 100}%`;
}

/** "A, B and C" */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function isLongName(name: string): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}

/**
 * Lets an email address in `text` wrap before its "@" and its dots, instead of inside a word.
 * A short address inside a sentence is left whole, because it can move to the next line.
 */
export function addEmailBreakpoints(text: string): string {
  if (!text.includes('@')) {
    return text;
  }
  const lines = text.split('\n');
  return text.replace(/\S+@\S+/g, email =>
    email.length > MAX_SHORT_EMAIL_LENGTH || lines.includes(email)
      ? email.replace(/[@.]\w/g, `${ZERO_WIDTH_SPACE}$&`)
      : email,
  );
}

export function getFirstName(fullName: string): string {
  return fullName.split(/[\s,]+/)[0] ?? fullName;
}

export function getInitials(fullName: string): string {
  const initials = fullName
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** Ignores case and accents, so "elodie" finds "Élodie". */
export function matchesSearch(text: string, search: string): boolean {
  return foldText(text).includes(foldText(search.trim()));
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
