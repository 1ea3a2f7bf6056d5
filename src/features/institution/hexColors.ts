const HEX_COLOR_PATTERN = /^#?([0-9a-f]{6})$/i;

/** Returns "#RRGGBB", or null. The "#" is optional, because design tools copy colors without it. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_COLOR_PATTERN.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}
