import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const TINT_OPACITY = 0.11;
const MIN_FILL_CONTRAST = 1.5;
const STEP_COUNT = 50;
const STEP_RATIOS = Array.from({ length: STEP_COUNT - 1 }, (_, index) => (index + 1) / STEP_COUNT);

/** Whether `foreground` reaches WCAG's 4.5:1 on `background`. */
export function isReadable(foreground: string, background: string): boolean {
  return colord(foreground).isReadable(background);
}

/** Whether a filled shape can be told from its `background` without an outline. */
export function isDistinct(fill: string, background: string): boolean {
  return colord(fill).contrast(background) >= MIN_FILL_CONTRAST;
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

/** The translucent fill behind an icon or a badge of `color`. */
export function createTint(color: string): string {
  return applyOpacity(color, TINT_OPACITY);
}

/** Interpolates in sRGB, as alpha compositing and gradients do; colord's `mix` works in LAB. */
export function blendColors(from: string, to: string, ratio: number): string {
  const start = colord(from).toRgb();
  const end = colord(to).toRgb();
  return colord({
    r: start.r + (end.r - start.r) * ratio,
    g: start.g + (end.g - start.g) * ratio,
    b: start.b + (end.b - start.b) * ratio,
  }).toHex();
}

/** Whether `color` is readable on `surface`, bare and under its own tint. */
export function isReadableOnSurface(color: string, surface: string): boolean {
  return isReadable(color, surface) && isReadable(color, blendColors(surface, color, TINT_OPACITY));
}

/** Returns the color nearest to `color`, on the way to `target`, that `isAcceptable` admits. */
export function shiftColor(
  color: string,
  target: string,
  isAcceptable: (candidate: string) => boolean,
): string {
  const candidates = STEP_RATIOS.map(ratio => blendColors(color, target, ratio));
  return [color, ...candidates].find(isAcceptable) ?? target;
}

/** Raises the lightness of `color` until `isAcceptable` admits it, and keeps its saturation. */
export function lightenColor(color: string, isAcceptable: (candidate: string) => boolean): string {
  const candidates = STEP_RATIOS.map(ratio => colord(color).lighten(ratio).toHex());
  return [color, ...candidates].find(isAcceptable) ?? WHITE;
}
