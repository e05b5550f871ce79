import escapeHtml from 'escape-html';

import i18n from '../i18n';
import { HEALTH_SUMMARY_CSS } from '../styles/healthSummaryCss';
import { formatCalendarDate, getCalendarDate } from './dates';
import { buildRecordSections, formatTreatmentPeriod } from './healthRecords';
import {
  ENTRY_KINDS,
  formatMeasurement,
  formatUnit,
  isNumericKind,
} from './measurements';
import { formatFullName } from './names';

// The table lines that fit on the page beside its fixed parts.
const PAGE_LINE_COUNT = 22;
const MAX_ROW_LINE_COUNT = 3;
const COLUMN_CHARACTER_COUNTS = [28, 36, 28];

const translate = (key, values) => escapeHtml(i18n.t(key, values));

/** The style sheet clamps each cell to this estimate, so a wrong one cannot overflow the page. */
const countRowLines = cells =>
  Math.min(
    MAX_ROW_LINE_COUNT,
    Math.max(
      ...cells.map((text, index) =>
        Math.ceil(text.length / COLUMN_CHARACTER_COUNTS[index]),
      ),
    ),
  );

const countLines = rows =>
  rows.reduce((total, cells) => total + countRowLines(cells), 0);

const takeRows = (rows, maxLineCount) =>
  rows
    .slice(0, maxLineCount)
    .filter((_, index) => countLines(rows.slice(0, index + 1)) <= maxLineCount);

const renderRow = cells => {
  const style = `-webkit-line-clamp: ${countRowLines(cells)}`;
  const columns = cells.map(
    text => `<td><div style="${style}">${escapeHtml(text)}</div></td>`,
  );
  return `<tr>${columns.join('')}</tr>`;
};

/** A table gets half of the page's lines, and those that `otherRows` leave. */
const renderTable = (rows, otherRows) => {
  const shownRows = takeRows(
    rows,
    Math.max(PAGE_LINE_COUNT / 2, PAGE_LINE_COUNT - countLines(otherRows)),
  );
  const table = `<table>${shownRows.map(renderRow).join('')}</table>`;
  const count = rows.length - shownRows.length;
  return count > 0
    ? `${table}<p class="omitted">${translate('health:summary.omitted', { count })}</p>`
    : table;
};

const renderMeasurement = ({ kind, value, recordedAt }) => `<li>
  <span>${translate(`health:kinds.${kind}`)}</span>
  <strong>${escapeHtml(`${formatMeasurement(value)} ${formatUnit(kind)}`)}</strong>
  <span>${escapeHtml(formatCalendarDate(getCalendarDate(recordedAt)))}</span>
</li>`;

const renderSection = (name, items, content) =>
  `<h2>${translate(`health:summary.${name}`)}</h2>
  ${items.length > 0 ? content : `<p>${translate('health:summary.empty')}</p>`}`;

/** Returns one A4 page of HTML about `profile`. `records` may include those of other profiles. */
export const buildHealthSummaryHtml = (profile, records, today) => {
  const listSection = (type, key = type) =>
    buildRecordSections(
      type,
      records.filter(
        record => record.type === type && record.profileId === profile.id,
      ),
      today,
    ).find(section => section.key === key)?.data ?? [];

  const allergyRows = listSection('allergy').map(allergy => [
    allergy.substance,
    allergy.notes ?? '',
    i18n.t(`health:severities.${allergy.severity}`),
  ]);
  const treatmentRows = listSection('treatment', 'current').map(treatment => [
    treatment.name,
    treatment.dosage,
    formatTreatmentPeriod(treatment, today),
  ]);
  const entries = listSection('healthEntry');
  const measurements = Object.keys(ENTRY_KINDS)
    .filter(isNumericKind)
    .flatMap(kind => entries.find(entry => entry.kind === kind) ?? []);

  return `<!DOCTYPE html>
<html lang="${i18n.resolvedLanguage}">
<head>
  <meta charset="utf-8" />
  <title>${translate('health:summary.title')}</title>
  <style>${HEALTH_SUMMARY_CSS}</style>
</head>
<body>
  <header>
    <h1>${escapeHtml(formatFullName(profile))}</h1>
    <p>${translate('profiles:born', { date: formatCalendarDate(profile.birthDate) })}
      · ${translate('health:summary.dated', { date: formatCalendarDate(today) })}</p>
  </header>
  ${renderSection('allergies', allergyRows, renderTable(allergyRows, treatmentRows))}
  ${renderSection('treatments', treatmentRows, renderTable(treatmentRows, allergyRows))}
  ${renderSection('measurements', measurements, `<ul>${measurements.map(renderMeasurement).join('')}</ul>`)}
  <footer>${translate('health:summary.footer')}</footer>
</body>
</html>`;
};
