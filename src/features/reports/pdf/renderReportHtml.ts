import type { Branding } from '@/api/types';
import { createTheme } from '@/theme/createTheme';
import { formatDate } from '@/utils/dates';
import { html, type Markup } from '@/utils/markup';
import { getInitials } from '@/utils/text';

import { renderBlock } from './renderBlock';
import { renderStyles } from './renderStyles';
import type { ReportDocument } from '../document/types';

export interface PrintOptions {
  branding: Branding;
  /** Without it, the institution's initials are printed. */
  logoDataUri: string | null;
  printedAt: number;
}

/** Returns a self-contained A4 page. Its security policy forbids every network request. */
export function renderReportHtml(document: ReportDocument, options: PrintOptions): string {
  const theme = createTheme(options.branding, 'light');
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${document.assessmentTitle}: ${document.subjectName}</title>
        ${renderStyles(theme)}
      </head>
      <body>
        ${renderHeader(document, options)}
        ${document.blocks.map(block => renderBlock(block, theme.colors))}
      </body>
    </html>`.source;
}

function renderHeader(
  document: ReportDocument,
  { branding, logoDataUri, printedAt }: PrintOptions,
): Markup {
  const logo = logoDataUri
    ? html`<img class="logo" alt="" src="${logoDataUri}" />`
    : html`<b class="logo">${getInitials(branding.name)}</b>`;
  const stats = document.stats.map(
    ({ value, label }) =>
      html`<div>
        <b class="large">${value}</b>
        <p>${label}</p>
      </div>`,
  );
  return html`<header>
    <div class="row">
      ${logo}
      <div class="fill">
        <b class="large">${branding.name}</b>
        <p>${document.assessmentTitle}</p>
      </div>
      <div class="fill end">
        <b class="large" dir="auto">${document.subjectName}</b>
        <p>Printed ${formatDate(printedAt)}</p>
      </div>
    </div>
    <p>${document.headlineLabel}</p>
    <h1>${document.headline}</h1>
    ${stats.length > 0 && html`<div class="stats">${stats}</div>`}
  </header>`;
}
