import type { CalendarDate } from '@/domain/calendarDate';
import { calculateExactUnits } from '@/domain/order';
import type { SeasonOrder, SeasonOrderGroup } from '@/domain/seasonSummary';
import type { Localizer } from '@/i18n/localizer';

import { html, type Markup } from './html';
import { renderPdfPage } from './pdfPage';
import { describeUnits } from './resultText';

export function getGroupVarietyName({ translate }: Localizer, group: SeasonOrderGroup): string {
  return translate(group.orders[0].inputSnapshot.varietyName);
}

export function formatExactUnits(
  { numbers }: Localizer,
  seeds: number,
  seedsPerUnit: number,
): string {
  const units = calculateExactUnits(seeds, seedsPerUnit);
  return numbers.formatNumber(units, { minDecimals: 1, decimals: 1 });
}

function renderRow([first, ...rest]: readonly string[], className = ''): Markup {
  return html`<tr class="${className}">
    <td>${first}</td>
    ${rest.map((text) => html`<td class="number">${text}</td>`)}
  </tr>`;
}

function renderTable([first, ...rest]: readonly string[], rows: readonly Markup[]): Markup {
  return html`<table>
    <thead>
      <tr>
        <th>${first}</th>
        ${rest.map((text) => html`<th class="number">${text}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderTotals(localizer: Localizer, order: SeasonOrder): Markup {
  const { t, numbers } = localizer;
  const rows = order.groups.map((group) =>
    renderRow([
      getGroupVarietyName(localizer, group),
      describeUnits(localizer, group.unitsToOrder, group.seedsPerUnit),
      numbers.formatEuros(group.unitPrice),
      numbers.formatEuros(group.totalCost),
    ]),
  );
  const total = [
    t('season.total'),
    describeUnits(localizer, order.unitsToOrder),
    '',
    numbers.formatEuros(order.totalCost),
  ];

  return html`<section>
    <h2>${t('order.toOrder')}</h2>
    ${renderTable(
      [t('fields.variety'), t('season.quantity'), t('fields.unitPrice'), t('order.totalCost')],
      [...rows, renderRow(total, 'total')],
    )}
    <p class="caption">${t('season.roundingNote')}</p>
  </section>`;
}

function renderGroup(localizer: Localizer, group: SeasonOrderGroup): Markup {
  const { t, numbers } = localizer;
  const rows = group.orders.map((order) =>
    renderRow([
      order.project.name,
      numbers.formatQuantity(order.project.areaHa, 'hectares'),
      numbers.formatQuantity(order.targetSeedsM2, 'seedsM2'),
      numbers.formatPercent(order.marginPct),
      numbers.formatNumber(order.seedsNeeded),
      formatExactUnits(localizer, order.seedsNeeded, order.seedsPerUnit),
    ]),
  );

  return html`<section>
    <h2>
      <span>${getGroupVarietyName(localizer, group)}</span>
      <span>${describeUnits(localizer, group.unitsToOrder)}</span>
    </h2>
    ${renderTable(
      [
        t('project.plot'),
        t('fields.area'),
        t('fields.density'),
        t('fields.margin'),
        t('order.seedsNeeded'),
        t('season.units'),
      ],
      rows,
    )}
  </section>`;
}

function renderExcludedProjects({ t }: Localizer, { excludedProjects }: SeasonOrder): Markup {
  return html`<section>
    <h2>${t('season.notCounted')}</h2>
    <table>
      ${excludedProjects.map(({ project, reason }) => renderRow([project.name, t(`season.exclusions.${reason}`)]))}
    </table>
  </section>`;
}

/** The order as the seed merchant needs it. It leaves out the farm's margins. */
export function renderSeasonReport(
  localizer: Localizer,
  order: SeasonOrder,
  page: { harvestYear: number; today: CalendarDate; referenceVersion: number },
): string {
  const { t, numbers } = localizer;
  const area = numbers.formatQuantity(order.areaHa, 'hectares');
  return renderPdfPage(localizer, {
    ...page,
    title: t('order.title'),
    subtitle: `${t('project.harvestOf', { year: page.harvestYear })} · ${area}`,
    body: html`${renderTotals(localizer, order)}
    ${order.groups.map((group) => renderGroup(localizer, group))}
    ${order.excludedProjects.length > 0 && renderExcludedProjects(localizer, order)}`,
  });
}
