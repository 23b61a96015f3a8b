import { colors } from '@/constants/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import { getVarietyName } from '@/domain/catalog';
import { createEmergenceScale } from '@/domain/emergenceScale';
import { PROFIT_MODES } from '@/domain/profit';
import {
  findLatestBalance,
  findLatestRecord,
  type Project,
  type ProjectDocument,
  type ReferenceSnapshot,
} from '@/domain/project';
import type { EmergenceCheck, StepRecord } from '@/domain/records';
import type { Localizer } from '@/i18n/localizer';

import { html, type Markup } from './html';
import { renderPdfPage } from './pdfPage';
import { describeRecordOrigin, listRecordSections, type DetailSection } from './recordDetails';
import { summarizeRecord, VERDICT_TONES } from './recordSummary';
import { describeEmergenceBar, describeStaleness } from './resultText';

const COLUMN_COUNT = 2;
const MAX_ROWS_IN_TWO_COLUMNS = 6;

export type ReportEntry = { title: string; record: StepRecord | undefined };

/** The latest record of each step, with one entry for each profit mode. */
export function listReportEntries({ t }: Localizer, document: ProjectDocument): ReportEntry[] {
  return [
    ...(['order', 'sowing', 'emergence'] as const).map((step) => ({
      title: t(`steps.${step}`),
      record: findLatestRecord(document, step),
    })),
    ...PROFIT_MODES.map((mode) => ({
      title: `${t('steps.profit')} · ${t(`profit.modes.${mode}`)}`,
      record: findLatestBalance(document, mode),
    })),
  ];
}

export function describeProject(
  { t, numbers, translate }: Localizer,
  project: Project,
  reference: ReferenceSnapshot,
): string {
  return [
    numbers.formatQuantity(project.areaHa, 'hectares'),
    translate(getVarietyName(reference)),
    reference.regionName,
    t('project.harvestOf', { year: project.harvestYear }),
  ].join(' · ');
}

function renderSection({ title, rows }: DetailSection, index: number): Markup {
  return html`<div class="${index >= COLUMN_COUNT && 'wide'}">
    <h3>${title}</h3>
    <div class="rows ${rows.length > MAX_ROWS_IN_TWO_COLUMNS && 'many'}">
      ${rows.map(([label, value]) => html`<p class="row"><span>${label}</span><b>${value}</b></p>`)}
    </div>
  </div>`;
}

function renderEmergenceResult(localizer: Localizer, check: EmergenceCheck): Markup {
  const { t, translate } = localizer;
  const { standard } = check.inputSnapshot;
  const { minPlantsM2: min, targetSeedsM2: target, maxPlantsM2: max } = standard;
  const getX = createEmergenceScale(standard);
  const description = describeEmergenceBar(localizer, standard, check.plantsM2);

  return html`<svg width="100%" height="56" role="img" aria-label="${description}">
      <rect y="22" width="100%" height="12" rx="6" fill="${colors.chartOutOfRange}" />
      <rect
        x="${getX(min)}%"
        y="22"
        width="${getX(max) - getX(min)}%"
        height="12"
        fill="${colors.chartInRange}"
      />
      <rect x="${getX(target)}%" y="17" width="2" height="22" fill="${colors.brandDark}" />
      <circle
        cx="${getX(check.plantsM2)}%"
        cy="28"
        r="9"
        stroke-width="3"
        fill="${colors.card}"
        stroke="${colors.text}"
      />
      <g text-anchor="middle" fill="${colors.label}">
        <text x="${getX(target)}%" y="11">${t('emergence.target')} ${target}</text>
        <text x="${getX(min)}%" y="52">${t('emergence.min')} ${min}</text>
        <text x="${getX(max)}%" y="52">${t('emergence.max')} ${max}</text>
      </g>
    </svg>
    <p class="note ${VERDICT_TONES[check.verdict]}">${translate(check.advice)}</p>`;
}

function renderEntry(
  localizer: Localizer,
  document: ProjectDocument,
  { title, record }: ReportEntry,
): Markup {
  const { t } = localizer;
  if (record === undefined) {
    return html`<section class="step">
      <h2>${title}</h2>
      <p class="note neutral">${t('export.notDone')}</p>
    </section>`;
  }

  const { headline, caption, tone } = summarizeRecord(localizer, record);
  const staleness = describeStaleness(localizer, document, record);
  return html`<section class="step">
    <h2><span>${title}</span><span class="${tone}">${headline}</span></h2>
    ${staleness && html`<p class="note warning"><b>${t('status.stale')}.</b> ${staleness}</p>`}
    <div class="columns">${listRecordSections(localizer, record).map(renderSection)}</div>
    ${record.step === 'emergence' && renderEmergenceResult(localizer, record)}
    ${record.step === 'profit' && html`<p class="note neutral"><b>${caption}.</b> ${t('profit.sharedCosts')}</p>`}
    <p class="caption">${describeRecordOrigin(localizer, record)}</p>
  </section>`;
}

export function renderProjectReport(
  localizer: Localizer,
  document: ProjectDocument,
  reference: ReferenceSnapshot,
  today: CalendarDate,
): string {
  const entries = listReportEntries(localizer, document);
  return renderPdfPage(localizer, {
    title: document.project.name,
    subtitle: describeProject(localizer, document.project, reference),
    today,
    referenceVersion: reference.version,
    body: html`${entries.map((entry) => renderEntry(localizer, document, entry))}`,
  });
}
