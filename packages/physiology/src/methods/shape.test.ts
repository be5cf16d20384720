import { describe, expect, it } from 'vitest';
import { getMethodGeometry } from '../detection';
import { createCyclingTest, getFailureCause } from '../testing/readings';

describe.each(['loglog', 'dmax', 'modDmax'] as const)('%s', (method) => {
  it.each([
    ['a total rise of exactly 0.5', 'flatCurve', [0.6, 0.6, 0.6, 1.1]],
    ['falling readings', 'flatCurve', [6.0, 3.0, 2.0, 1.5]],
    ['a reading 0.19 below the line', 'straightCurve', [1.0, 2.0, 2.81, 4.0, 5.0]],
    ['a downward bend', 'noBend', [1.0, 4.0, 5.0, 5.5]],
  ])('reports %s as %s', (_name, type, lactates) => {
    expect(getFailureCause(method, createCyclingTest(lactates))).toEqual({ type });
  });

  it.each([
    ['a rise of 0.6 from a dip', [1.4, 1.0, 1.0, 1.6]],
    ['a reading exactly 0.2 below the line', [1.0, 1.2, 1.6, 2.2]],
  ])('answers for %s', (_name, lactates) => {
    expect(getFailureCause(method, createCyclingTest(lactates))).toBeNull();
  });

  it('has no geometry when it has no answer', () => {
    expect(getMethodGeometry(method, createCyclingTest([1, 2, 3, 4]))).toBeNull();
  });
});
