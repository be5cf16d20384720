import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildManualResult } from '@/state/results';
import { buildAthlete, buildTest, TYPICAL_STEPS, type TestFields } from '../../../../test/builders';
import { buildAthleteLog, hostileText } from '../../../../test/exportFixtures';
import { parseMarkdown, type ParsedMarkdown } from '../../../../test/parseMarkdown';
import { buildMarkdown } from './markdown';
import type { AthleteLog } from './types';

function parseReport(testFields: TestFields, logFields?: Partial<AthleteLog>): ParsedMarkdown {
  const log = buildAthleteLog({ tests: [buildTest(testFields)], ...logFields });
  return parseMarkdown(buildMarkdown(log));
}

/** Returns the body rows of the table whose first header cell is `header`, joined with "; ". */
function getRows({ tables }: ParsedMarkdown, header: string): string[] {
  const table = tables.find((rows) => rows[0]?.[0] === header) ?? [];
  return table.slice(1).map((cells) => cells.join('; '));
}

const UNREACHED_LT2: TestFields = { lt2Method: 'obla4', steps: TYPICAL_STEPS.slice(0, 5) };

test('lists the protocol', () => {
  const report = parseReport({ startIntensity: 150, increment: 30, massKg: 72.5 });
  expect(getRows(report, 'Step duration')).toEqual(['4 min; 150 W; 30 W; –; 72.5 kg']);
});

test('lists every step and marks the excluded ones', () => {
  const steps = [
    { intensity: 150, heartRate: 120, lactate: 1 },
    { intensity: 180, lactate: 9, excluded: true },
  ];
  expect(getRows(parseReport({ steps }), 'Step')).toEqual([
    '1; 150 W; 120 bpm; 1.0 mmol/L',
    '2 (left out); 180 W; –; 9.0 mmol/L',
  ]);
});

test('gives pace and speed for a test entered in km/h', () => {
  const steps = [{ intensity: 300, lactate: 1 }];
  const report = parseReport({ sport: 'running', unit: 'secPerKm', enteredInKmh: true, steps });
  expect(getRows(report, 'Step')).toEqual(['1; 5:00 /km · 12.0 km/h; –; 1.0 mmol/L']);
});

test('lists the thresholds with their methods', () => {
  expect(getRows(parseReport({ lt2Method: 'obla4' }), 'Threshold')).toEqual([
    'LT1; 214 W; 146 bpm; 1.5 mmol/L; Baseline + 0.5',
    'LT2; 275 W; 170 bpm; 4.0 mmol/L; OBLA 4',
  ]);
});

test('gives the error of a threshold that was not found', () => {
  expect(getRows(parseReport(UNREACHED_LT2), 'Threshold')).toContain(
    'LT2; Threshold not reached within tested range; –; –; OBLA 4',
  );
});

test('warns when LT1 is not below LT2', () => {
  const stepTest = buildTest();
  const results = {
    LT1: buildManualResult(stepTest, 'LT1', { intensity: 270, heartRate: null }),
    LT2: buildManualResult(stepTest, 'LT2', { intensity: 240, heartRate: null }),
  };
  const report = parseReport(stepTest, { resultsByTest: { [stepTest.id]: results } });
  expect(report.texts).toContain('Warning: LT1 not below LT2.');
});

test('lists the zones', () => {
  expect(getRows(parseReport({ lt2Method: 'obla4' }), 'Zone')).toEqual([
    'Z1; below 214 W; below 146 bpm; Easy endurance',
    'Z2; 214–275 W; 146–170 bpm; Tempo to threshold',
    'Z3; above 275 W; above 170 bpm; Hard intervals',
  ]);
});

test('uses the selected zone system', () => {
  expect(getRows(parseReport({}, { zoneSystem: 'eight' }), 'Zone')).toHaveLength(8);
});

test('renders the footnote on starred heart rates as text', () => {
  const report = parseReport({ lt2Method: 'obla4' }, { zoneSystem: 'seven' });
  expect(report.texts.at(-1)).toMatch(/^\* Above the 180 bpm/);
});

test('gives the reason when there are no zones', () => {
  expect(parseReport(UNREACHED_LT2).texts).toContain('No zones: LT2 is missing.');
});

test('reports a draft without thresholds or zones', () => {
  expect(parseReport({ status: 'draft', steps: [] }).texts.slice(2)).toEqual([
    'Protocol',
    'Steps',
    'No steps yet.',
    'This test is a draft, so it has no thresholds or zones yet.',
  ]);
});

test('renders markup in the name and notes as text', () => {
  const notes = '# a | b\n<b>c</b> [d](e)';
  const report = parseReport({ notes }, { athlete: buildAthlete({ name: '*A* <B> #' }) });
  expect(report.texts).toEqual(expect.arrayContaining(['Lactate report: *A* <B> #', notes]));
});

test('has the same structure for any name and notes', () => {
  const listStructure = (name: string, notes: string) =>
    parseReport({ notes }, { athlete: buildAthlete({ name }) }).tokenTypes.filter(
      (type) => !/^(paragraph_|inline$|text$|hardbreak$)/.test(type),
    );
  const expected = listStructure('Athlete A', 'Plain notes');
  fc.assert(
    fc.property(hostileText, hostileText, (name, notes) => {
      expect(listStructure(name, notes)).toEqual(expected);
    }),
  );
});
