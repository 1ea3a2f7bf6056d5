import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const TINT_OPACITY = 0.11;
const MIN_FILL_CONTRAST = 1.5;
const BLEND_STEP_COUNT = 50;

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
  for (let step = 0; step < BLEND_STEP_COUNT; step += 1) {
    const candidate = step === 0 ? color : blendColors(color, target, step / BLEND_STEP_COUNT);
    if (isAcceptable(candidate)) {
      return candidate;
    }
  }
  return target;
}

/** Keeps the hue and saturation of `color`. `lightness` is 0 to 100. */
export function setLightness(color: string, lightness: number): string {
  return colord({ ...colord(color).toHsl(), l: lightness }).toHex();
}
