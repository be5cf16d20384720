import { useId } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import {
  layoutLactateChart,
  type LactateChartData,
  type LactateChartLayout,
} from '@/lib/charts/lactateChart';
import { summarizeLactateChart } from '@/lib/charts/lactateChartSummary';
import type { Size } from '@/lib/charts/plot';
import { HEART_RATE, LACTATE } from '@/lib/limits';
import { ChartAxes, ChartLabel, TITLE_BASELINE } from './ChartAxes';
import { ChartCanvas } from './ChartFrame';
import { ChartLine, ChartPoints } from './ChartMarks';

const GUIDE_STYLES = {
  fit: { width: 1.75 },
  construction: { width: 1.25, dashed: true },
  gap: { width: 4 },
};

/** How each method reached its answer. A fitted curve may leave the plot, so they are clipped. */
function MethodGuides({ area, guides }: Pick<LactateChartLayout, 'area' | 'guides'>) {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={0} y={area.top - 2} width={area.right} height={area.bottom - area.top + 2} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {guides.map(({ kind, role, path }) => (
          <ChartLine key={kind + role} path={path} color={kind} {...GUIDE_STYLES[role]} />
        ))}
      </G>
    </>
  );
}

function ThresholdMarkers({ area, markers }: Pick<LactateChartLayout, 'area' | 'markers'>) {
  return markers.map(({ kind, x, labelX, label }) => (
    <G key={kind}>
      <ChartLine
        path={`M${labelX} ${TITLE_BASELINE + 4}L${x} ${area.top}V${area.bottom}`}
        color={kind}
        width={1.25}
      />
      <ChartLabel x={labelX} y={TITLE_BASELINE} anchor="middle" color={kind}>
        {label}
      </ChartLabel>
    </G>
  ));
}

export function LactateChart({ size, ...data }: LactateChartData & { size: Size }) {
  const layout = layoutLactateChart(data, size);
  const { area, heartRate, pendingPoint, readings } = layout;
  const hasFittedCurve = layout.guides.some(({ role }) => role === 'fit');
  return (
    <ChartCanvas size={size} summary={summarizeLactateChart(data)}>
      {layout.bands.map(({ color, left, right }) => (
        <Rect
          key={color}
          x={left}
          y={area.top}
          width={right - left}
          height={area.bottom - area.top}
          fill={color}
          fillOpacity={0.24}
        />
      ))}
      <ChartAxes
        area={area}
        xTicks={layout.xTicks}
        yTicks={layout.yTicks}
        rightTicks={heartRate?.ticks}
      />
      <ChartLabel x={0} y={TITLE_BASELINE} anchor="start" color="accent">
        {LACTATE.unitLabel}
      </ChartLabel>
      <ChartLabel x={size.width} y={size.height - 4} anchor="end" color="muted">
        {layout.unitLabel}
      </ChartLabel>
      {heartRate && (
        <>
          <ChartLabel x={size.width} y={TITLE_BASELINE} anchor="end" color="heartRate">
            {HEART_RATE.unitLabel}
          </ChartLabel>
          <ChartLine path={heartRate.path} color="heartRate" width={1.5} faint />
          <ChartPoints points={heartRate.points} color="heartRate" shape="square" />
        </>
      )}
      <ThresholdMarkers area={area} markers={layout.markers} />
      {!hasFittedCurve && <ChartLine path={layout.curvePath} color="accent" />}
      {layout.guides.length > 0 && <MethodGuides area={area} guides={layout.guides} />}
      <ChartLine path={layout.pendingPath} color="accent" dashed />
      <ChartPoints points={readings.filter(({ excluded }) => excluded)} color="accent" hollow />
      <ChartPoints points={readings.filter(({ excluded }) => !excluded)} color="accent" />
      {pendingPoint && <ChartPoints points={[pendingPoint]} color="text" />}
    </ChartCanvas>
  );
}
