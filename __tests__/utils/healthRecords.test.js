import { buildAxisTicks } from '../../src/utils/chartAxis';
import { buildRecordSections } from '../../src/utils/healthRecords';
import { parseDecimal } from '../../src/utils/measurements';
import {
  buildAllergy,
  buildTreatment,
} from '../support/builders/healthRecords';

it.each([
  ['2025-01-01', 'upcoming'],
  ['2025-01-02', 'current'],
  ['2025-01-08', 'current'],
  ['2025-01-09', 'ended'],
])('on %s, a treatment from 2 to 8 January is %s', (today, phase) => {
  const treatment = buildTreatment({
    startDate: '2025-01-02',
    endDate: '2025-01-08',
  });

  expect(buildRecordSections('treatment', [treatment], today)).toMatchObject([
    { phase },
  ]);
});

it('sorts allergies by severity', () => {
  const allergies = ['moderate', 'mild', 'severe'].map(severity =>
    buildAllergy({ severity }),
  );

  const [{ data }] = buildRecordSections('allergy', allergies);

  expect(data.map(allergy => allergy.severity)).toEqual([
    'severe',
    'moderate',
    'mild',
  ]);
});

it.each(['', '6e1', '0x40', '-64', '64,2,1', '64 kg'])(
  'does not read "%s" as a number',
  text => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

it.each([
  [
    [79, 144],
    [150, 125, 100, 75],
  ],
  [
    [64, 64],
    [64, 63.5],
  ],
  [
    [10, 1000],
    [1000, 750, 500, 250, 0],
  ],
])('encloses %j in the ticks %j', (values, expected) => {
  expect(buildAxisTicks(values)).toEqual(expected);
});
