import { LT1_METHODS, LT2_METHODS } from '@millimole/physiology';
import fc from 'fast-check';
import { INTENSITIES } from '@/lib/limits';
import { ENTRY_UNITS_BY_SPORT, getTestUnit, SPORTS } from '@/lib/units';
import { buildTest } from './builders';

const TEST_UNITS = SPORTS.flatMap((sport) =>
  ENTRY_UNITS_BY_SPORT[sport].map((entryUnit) => ({ sport, ...getTestUnit(entryUnit) })),
);

/** A test of any unit and methods, with up to 12 steps that are valid but need not be plausible. */
export const arbitraryTest = fc.constantFrom(...TEST_UNITS).chain((unitFields) => {
  const { min, max } = INTENSITIES[unitFields.unit];
  const step = fc.record({
    intensity: fc.integer({ min, max }),
    heartRate: fc.option(fc.integer({ min: 40, max: 230 })),
    lactate: fc.integer({ min: 3, max: 250 }).map((tenths) => tenths / 10),
    excluded: fc.nat(9).map((value) => value === 0),
  });
  return fc
    .record({
      steps: fc.array(step, { maxLength: 12 }),
      lt1Method: fc.constantFrom(...LT1_METHODS),
      lt2Method: fc.constantFrom(...LT2_METHODS),
    })
    .map((fields) => buildTest({ ...unitFields, ...fields }));
});
