import type { BadgeProps } from '@/components';
import { listCredits } from '@/components/careers/careerLabels';
import { layOutBar } from '@/components/charts/barGeometry';
import { layOutColumns } from '@/components/charts/columnGeometry';
import { layOutRadar } from '@/components/charts/radarGeometry';
import { renderDrawingSvg } from '@/components/charts/renderDrawingSvg';
import type { ThemeColors } from '@/theme/createTheme';
import { html, type Markup, type MarkupValue } from '@/utils/markup';

import type {
  AdviceBlock,
  CareersBlock,
  Figure,
  FigureBlock,
  PanelsBlock,
  ReportBlock,
  TableBlock,
} from '../document/types';

// The inner widths of a card on A4, in CSS pixels. A chart shrinks if a printer leaves less.
const CARD_WIDTH = 654;
const PANEL_WIDTH = 305;

export function renderBlock(block: ReportBlock, colors: ThemeColors): Markup {
  switch (block.kind) {
    case 'text':
      return html`<section class="card">
        <p class="large">${block.text}</p>
        ${renderNote(block.note)}
      </section>`;
    case 'notice':
      return html`<section class="notice ${block.tone}">${block.message}</section>`;
    case 'figure':
      return renderFigureBlock(block, colors);
    case 'panels':
      return renderPanelsBlock(block, colors);
    case 'table':
      return renderTableBlock(block);
    case 'advice':
      return renderAdviceBlock(block);
    case 'careers':
      return renderCareersBlock(block);
  }
}

function renderFigure(figure: Figure, width: number, colors: ThemeColors): MarkupValue {
  switch (figure.kind) {
    case 'radar':
      return [
        renderDrawingSvg(layOutRadar(figure.chart, width), colors),
        html`<p class="caption center">${figure.chart.legend}</p>`,
      ];
    case 'columns':
      return renderDrawingSvg(layOutColumns(figure.chart, width), colors);
    case 'bars':
      return figure.rows.map(
        row =>
          html`<div class="bar">
            <div class="row"><span class="fill">${row.label}</span> <b>${row.valueLabel}</b></div>
            ${renderDrawingSvg(layOutBar(row, width), colors)}
            <p class="caption">${row.caption ?? row.markerLabel}</p>
          </div>`,
      );
  }
}

function renderFigureBlock(
  { title, markerLegend, figure, note }: FigureBlock,
  colors: ThemeColors,
): Markup {
  const legend = markerLegend && html`<p class="caption"><b>|</b> ${markerLegend}</p>`;
  const heading =
    title &&
    html`<div class="row">
      <h2 class="fill">${title}</h2>
      ${legend}
    </div>`;
  const content =
    figure.kind === 'bars' && figure.rows.length > 1
      ? html`<div class="columns">${renderFigure(figure, PANEL_WIDTH, colors)}</div>`
      : renderFigure(figure, CARD_WIDTH, colors);
  return html`<section class="card">${heading} ${content} ${renderNote(note)}</section>`;
}

function renderPanelsBlock({ title, panels }: PanelsBlock, colors: ThemeColors): Markup {
  const cards = panels.map(
    ({ scaleName, figure }) =>
      html`<div class="card">
        <b>${scaleName}</b> ${renderFigure(figure, PANEL_WIDTH, colors)}
      </div>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <div class="panels">${cards}</div>
  </section>`;
}

function renderTableBlock({ title, headers, rows, note }: TableBlock): Markup {
  const bodyRows = rows.map(
    ({ label, cells }) =>
      html`<tr>
        ${[label, ...cells].map(cell => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<section class="card">
    <h2>${title}</h2>
    <table>
      <tr>
        ${['Scale', ...headers].map(header => html`<th>${header}</th>`)}
      </tr>
      ${bodyRows}
    </table>
    ${renderNote(note)}
  </section>`;
}

function renderAdviceBlock({ title, items }: AdviceBlock): Markup {
  const rows = items.map(
    ({ scaleName, badge, text }) =>
      html`<div class="item">
        <div class="row"><b>${scaleName}</b> ${renderBadge(badge)}</div>
        <p>${text}</p>
      </div>`,
  );
  return html`<section class="unbroken">
    <h2>${title}</h2>
    ${rows}
  </section>`;
}

function renderCareersBlock({ title, items }: CareersBlock): Markup {
  const rows = items.map(
    ({ occupation, subtitle, badge }) =>
      html`<div class="item row">
        <b class="fill">${occupation.title}</b>
        <span class="caption">${subtitle}</span> ${renderBadge(badge)}
      </div>`,
  );
  const credits = listCredits(items.map(item => item.occupation));
  return html`<section class="unbroken">
    <h2>${title}</h2>
    ${rows} ${credits.map(renderNote)}
  </section>`;
}

function renderBadge(badge: BadgeProps | null): MarkupValue {
  return badge && html`<b class="badge ${badge.tone}">${badge.label}</b>`;
}

function renderNote(note: string | undefined): Markup {
  return html`<p class="caption note">${note}</p>`;
}
