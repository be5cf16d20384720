import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import type { LactateChartData } from '@/lib/charts/lactateChart';
import { ChartFrame } from './ChartFrame';
import { LactateChart } from './LactateChart';

interface LactateChartCardProps extends LactateChartData {
  height: number;
  /** Shown under the chart. */
  children?: ReactNode;
}

export function LactateChartCard({ height, children, ...data }: LactateChartCardProps) {
  return (
    <Card>
      <ChartFrame style={{ height }}>{(size) => <LactateChart size={size} {...data} />}</ChartFrame>
      {children}
    </Card>
  );
}
