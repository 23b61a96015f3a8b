import { colors } from '@/constants/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Localizer } from '@/i18n/localizer';

import { html, type Markup } from './html';

const STYLE_SHEET: Markup = {
  source: `
    @page { size: A4; margin: 14mm; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; }
    header { padding: 14pt 16pt; border-radius: 8pt; background: ${colors.brand}; color: ${colors.onBrand}; }
    header .brand { display: flex; justify-content: space-between; margin-bottom: 6pt; }
    h1 { font-size: 20pt; line-height: 1.2; margin-bottom: 3pt; overflow-wrap: anywhere; }
    section { margin-top: 14pt; }
    section.step, tr { break-inside: avoid; }
    h2 { display: flex; justify-content: space-between; gap: 12pt; padding-bottom: 3pt; font-size: 13pt;
      color: ${colors.brandDark}; border-bottom: 1.5pt solid ${colors.brand}; break-after: avoid; }
    h3, th { font-size: 8.5pt; color: ${colors.caption}; text-align: left; }
    h3 { margin-top: 7pt; }
    .columns, .wide .rows { display: grid; grid-template-columns: 1fr 1fr; column-gap: 20pt; }
    .wide { grid-column: span 2; }
    .wide .rows.many { grid-template-columns: 1fr 1fr 1fr; }
    .row { display: flex; justify-content: space-between; gap: 10pt; }
    .row, td, th { padding: 2.5pt 0; border-bottom: 0.5pt solid ${colors.divider}; }
    .row b, .number { text-align: right; }
    table { width: 100%; margin-top: 4pt; border-collapse: collapse; }
    td { vertical-align: top; overflow-wrap: anywhere; }
    .number { padding-left: 12pt; white-space: nowrap; }
    .total td { font-weight: bold; border-bottom: none; }
    .caption { margin-top: 4pt; font-size: 8pt; color: ${colors.caption}; }
    .note { margin-top: 6pt; padding: 6pt 9pt; border-radius: 5pt; }
    .note.success { background: ${colors.successFill}; color: ${colors.success}; }
    .note.warning { background: ${colors.warningFill}; color: ${colors.warning}; }
    .note.neutral { background: ${colors.neutralFill}; color: ${colors.label}; }
    h2 .error { color: ${colors.error}; }
    svg { display: block; margin-top: 8pt; font-size: 8.5pt; }
  `,
};

type Page = {
  title: string;
  subtitle: string;
  today: CalendarDate;
  referenceVersion: number;
  body: Markup;
};

export function renderPdfPage({ t, dates, language }: Localizer, page: Page): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <header>
          <p class="brand"><b>${t('app.name')}</b><span>${dates.formatDate(page.today)}</span></p>
          <h1>${page.title}</h1>
          <p>${page.subtitle}</p>
        </header>
        <p class="caption">${t('export.disclaimer', { version: page.referenceVersion })}</p>
        ${page.body}
      </body>
    </html>`.source;
}
