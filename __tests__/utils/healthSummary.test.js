import { buildHealthSummaryHtml } from '../../src/utils/healthSummary';
import {
  buildAllergy,
  buildHealthEntry,
  buildTreatment,
} from '../support/builders/healthRecords';
import { SELF_PROFILE } from '../support/builders/profiles';

const buildHtml = (records, profile = SELF_PROFILE) =>
  buildHealthSummaryHtml(profile, records, '2027-01-11');

it('escapes every text of the user', () => {
  const text = '<b>x</b>';

  const html = buildHtml(
    [
      buildTreatment({ name: text, dosage: text }),
      buildAllergy({ substance: text, notes: text }),
    ],
    { ...SELF_PROFILE, firstName: text },
  );

  expect(html).not.toContain(text);
  expect(html.match(/&lt;b&gt;x&lt;\/b&gt;/g)).toHaveLength(5);
});

it.each([
  ['has ended', { endDate: '2027-01-10' }],
  ['starts later', { startDate: '2027-01-12' }],
  ["is another profile's", { profileId: 'other' }],
])('leaves out a treatment that %s', (_reason, overrides) => {
  expect(buildHtml([buildTreatment(overrides)])).not.toContain('Amlodipine');
});

it('shows only the latest measurement of a kind', () => {
  const html = buildHtml([
    buildHealthEntry({ value: '64.2' }),
    buildHealthEntry({ value: '66', recordedAt: '2026-06-01T12:00:00Z' }),
  ]);

  expect(html.match(/[\d.]+ kg/g)).toEqual(['66 kg']);
});

it('counts the records that do not fit', () => {
  const treatments = Array.from({ length: 30 }, () => buildTreatment());

  expect(buildHtml([...treatments, buildAllergy()])).toContain(
    '9 more don’t fit',
  );
});
