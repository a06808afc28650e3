import { renderFindingsSection } from './findingsSection';
import { renderFoodSection } from './foodSection';
import { html, type Html } from './html';
import { renderMetrics } from './metrics';
import { formatRange } from './rangeLabel';
import { renderTimelineSection } from './timelineSection';
import type { Report } from './types';
import { DISCLAIMER } from '../insights/disclaimer';

/** The height of every section has an upper bound, so the result fits on one page. */
export function renderSummaryPage(report: Report): Html {
  const { days, range, dateFormatter } = report;
  return html`
    <section aria-label="Summary">
      <header>
        <div>
          <h1>Bowel and diet diary</h1>
          <p>${formatRange(range, dateFormatter)} · ${days.length} days</p>
        </div>
        <p class="name-field caption">Name</p>
      </header>
      ${[
        renderMetrics(report),
        renderTimelineSection(report),
        renderFindingsSection(report),
        renderFoodSection(days),
      ]}
      <footer class="caption">
        <b>${DISCLAIMER}</b> Self-recorded in Fennel. Days that were not logged are never counted.
      </footer>
    </section>
  `;
}
