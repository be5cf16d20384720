import { isAbove } from '../decimal';
import { evaluateSegments, fitSegments } from '../fits/segments';
import { interpolateCurve } from '../interpolation';
import { samplePlot, type Analysis, type MethodInput } from './analysis';
import { findShapeFailure } from './shape';

export function analyzeLogLog(input: MethodInput): Analysis {
  const shapeFailure = findShapeFailure(input);
  if (shapeFailure) return { outcome: shapeFailure };

  const { unit, points, first, last } = input;
  // Dividing by the geometric centre of the range centres ln(effort) on zero in every unit.
  const centre = Math.sqrt(first.effort * last.effort);
  const toLogEffort = (effort: number) => Math.log(effort / centre);
  const segments = fitSegments(
    points.map(({ effort, lactate }) => ({ x: toLogEffort(effort), y: Math.log(lactate) })),
  );

  const breakEffort = centre * Math.exp(segments.breakX);
  const reading = interpolateCurve(unit, points, breakEffort);
  const bendsUpward = isAbove(segments.rightSlope, Math.max(0, segments.leftSlope));
  if (!reading || !bendsUpward) return { outcome: { type: 'noBend' } };

  const evaluateFit = (effort: number) => Math.exp(evaluateSegments(segments, toLogEffort(effort)));
  return {
    outcome: { effort: breakEffort, lactate: reading.lactate },
    buildGeometry: () => ({
      type: 'segments',
      segments: [
        samplePlot(first.effort, breakEffort, evaluateFit),
        samplePlot(breakEffort, last.effort, evaluateFit),
      ],
    }),
  };
}
