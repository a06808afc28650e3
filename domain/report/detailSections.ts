import { sortMedicines, type Medicine } from '@/domain/medicine';
import { formatCount } from '@/domain/text';

import { renderFoodTable, renderFoodTests } from './foodSections';
import { html, renderTableRow, renderUserText, type Html, type HtmlValue } from './html';
import { renderMarkedChanges } from './markerSection';
import { formatRange, type Report } from './report';

function renderMedicine({ id, name }: Medicine, { days, dateFormatter }: Report): Html[] {
  const dayKeys = days
    .filter((day) => day.dayRecord?.medicineIds.includes(id))
    .map((day) => day.dayKey);
  const [firstDayKey, lastDayKey] = [dayKeys.at(-1), dayKeys.at(0)];
  if (firstDayKey === undefined || lastDayKey === undefined) {
    return [];
  }
  return [
    renderTableRow(renderUserText(name), [
      html`<b>${formatCount(dayKeys.length, 'day')}</b>`,
      formatRange({ firstDayKey, lastDayKey }, dateFormatter, 'short'),
    ]),
  ];
}

function renderMedicines(report: Report): HtmlValue {
  const rows = sortMedicines(report.medicines).flatMap((item) => renderMedicine(item, report));
  return (
    rows.length > 0 &&
    html`<table class="ruled medicines">
      ${rows}
    </table>`
  );
}

/** `renderContent` returns false if its section has nothing to show. */
const SECTIONS = [
  { title: 'Medicines and supplements', renderContent: renderMedicines },
  { title: 'Marked changes', renderContent: renderMarkedChanges },
  { title: 'Food tests', renderContent: renderFoodTests },
  { title: 'Abnormal days with and without each food', renderContent: renderFoodTable },
];

/** Any section can be the first of a page, so each heading repeats the range. */
function renderSection(title: string, report: Report, content: HtmlValue): Html {
  return html`
    <section aria-label="${title}" class="detail">
      <h2>
        ${title} <span class="caption">${formatRange(report.range, report.dateFormatter)}</span>
      </h2>
      ${content}
    </section>
  `;
}

/** Returns the sections between page one and the diary. */
export function renderDetailSections(report: Report): Html[] {
  return SECTIONS.flatMap(({ title, renderContent }) => {
    const content = renderContent(report);
    return content === false ? [] : renderSection(title, report, content);
  });
}
