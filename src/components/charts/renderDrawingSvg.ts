import type { ThemeColors } from '@/theme/createTheme';
import { html, type Markup } from '@/utils/markup';

import { type Drawing, LABEL_FONT_SIZE } from './drawing';

/** The print counterpart of `Chart`: the same geometry as inline SVG. */
export function renderDrawingSvg(
  { width, height, paths, labels }: Drawing,
  colors: ThemeColors,
): Markup {
  const pathElements = paths.map(
    ({ data, fill, fillOpacity = 1, stroke, strokeWidth = 1, strokeDasharray = 'none' }) =>
      html`<path
        d="${data}"
        fill="${fill ? colors[fill] : 'none'}"
        fill-opacity="${fillOpacity}"
        stroke="${stroke ? colors[stroke] : 'none'}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${strokeDasharray}"
      />`,
  );
  const textElements = labels.map(
    ({ text, x, y, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    width="${width}"
    fill="${colors.muted}"
    font-size="${LABEL_FONT_SIZE}"
    stroke-linejoin="round"
  >
    ${pathElements}${textElements}
  </svg>`;
}
