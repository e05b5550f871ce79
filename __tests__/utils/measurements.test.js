import openApi from '../../server/openapi.json';
import { ENTRY_KINDS } from '../../src/utils/measurements';

const { HealthEntryKind } = openApi.components.schemas;

it('has the kinds of entry that the server has', () => {
  expect(Object.keys(ENTRY_KINDS)).toEqual(HealthEntryKind.enum);
});

it('has the ranges that the server accepts', () => {
  const expectedRanges = Array.from(
    HealthEntryKind.description.matchAll(/^- (\w+): ([\d.]+) to ([\d.]+)/gm),
    ([, name, min, max]) => ({ name, min: Number(min), max: Number(max) }),
  );

  expect(
    Object.values(ENTRY_KINDS).flatMap(kind => kind.components),
  ).toMatchObject(expectedRanges);
});
