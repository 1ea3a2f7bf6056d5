import { createTint } from '@/theme/colors';
import type { Theme, Tone } from '@/theme/createTheme';
import { html, type Markup } from '@/utils/markup';

const TONES: Tone[] = ['brand', 'success', 'warning', 'muted'];

/** Uses the phone's own fonts, which cover every script and need no download. */
export function renderStyles({ colors, gradient }: Theme): Markup {
  const toneRules = TONES.map(
    tone => `.${tone} { color: ${colors[tone]}; background: ${createTint(colors[tone])} }`,
  );
  return html`<style>
      @page {
        size: A4;
        margin: 12mm 0;
      }
      * {
        box-sizing: border-box;
        margin: 0;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
      }
      body {
        padding: 0 14mm;
        color: ${colors.text};
        font:
          13px/1.45 -apple-system,
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        overflow-wrap: anywhere;
      }
      h1 {
        font-size: 26px;
        line-height: 1.2;
      }
      h2 {
        margin-bottom: 8px;
        font-size: 15px;
        break-after: avoid;
      }
      svg {
        display: block;
        max-width: 100%;
        margin: 0 auto;
      }
      section {
        margin-top: 12px;
      }
      header {
        padding: 18px 20px;
        border: 1px solid ${colors.border};
        border-radius: 14px;
        color: ${colors.onPrimary};
        background: linear-gradient(135deg, ${gradient.join(', ')});
      }
      header .row {
        margin-bottom: 16px;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      th,
      td {
        padding: 5px 0;
        text-align: right;
        border-bottom: 1px solid ${colors.border};
      }
      th:first-child,
      td:first-child {
        text-align: left;
      }
      header,
      tr,
      .card,
      .item,
      .bar,
      .notice,
      .unbroken {
        break-inside: avoid;
      }
      .logo {
        flex: none;
        width: 52px;
        height: 52px;
        padding: 5px;
        border-radius: 14px;
        object-fit: contain;
        color: ${colors.brand};
        background: ${colors.surface};
        font-size: 18px;
        line-height: 42px;
        text-align: center;
      }
      .stats {
        display: flex;
        gap: 48px;
        margin-top: 12px;
      }
      .large {
        font-size: 16px;
      }
      .row {
        display: flex;
        gap: 12px;
        align-items: center;
      }
      .fill {
        flex: 1;
      }
      .end {
        text-align: right;
      }
      .center {
        text-align: center;
      }
      .card {
        padding: 14px 16px;
        border: 1px solid ${colors.border};
        border-radius: 14px;
      }
      .panels {
        display: grid;
        grid-template-columns: repeat(2, minmax(0, 1fr));
        gap: 10px;
      }
      .item {
        padding: 5px 0;
        border-top: 1px solid ${colors.border};
      }
      .columns {
        columns: 2;
        column-gap: 44px;
      }
      .bar {
        padding-bottom: 6px;
      }
      .caption {
        color: ${colors.muted};
        font-size: 11.5px;
      }
      .note {
        margin-top: 8px;
      }
      .note:empty {
        display: none;
      }
      .notice {
        padding: 10px 16px;
        border-radius: 10px;
      }
      .badge {
        padding: 2px 8px;
        border-radius: 8px;
        font-size: 11.5px;
        white-space: nowrap;
      }</style
    ><style>
      ${toneRules}
    </style>`;
}
