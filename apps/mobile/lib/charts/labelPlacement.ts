import sortBy from 'lodash/sortBy';

/** An upper bound on the mean character width of chart text. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 8;

export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH + LABEL_PADDING;
}

/**
 * Gives each marker a `labelX`, the centre of its label, as near its `x` as it can be while no
 * labels overlap and all stay between `minX` and `maxX`. The result is sorted by `x`.
 */
export function placeLabels<Marker extends { x: number; label: string }>(
  markers: readonly Marker[],
  minX: number,
  maxX: number,
): (Marker & { labelX: number })[] {
  const placed = sortBy(markers, 'x').map((marker) => ({ ...marker, labelX: marker.x }));
  const getHalfWidth = (marker: Marker) => estimateLabelWidth(marker.label) / 2;

  let leftLimit = minX;
  for (const [index, marker] of placed.entries()) {
    const next = placed[index + 1];
    const overlap = next ? getHalfWidth(marker) + getHalfWidth(next) - (next.x - marker.x) : 0;
    marker.labelX = Math.max(marker.x - Math.max(0, overlap) / 2, leftLimit + getHalfWidth(marker));
    leftLimit = marker.labelX + getHalfWidth(marker);
  }

  let rightLimit = maxX;
  for (const marker of [...placed].reverse()) {
    marker.labelX = Math.min(marker.labelX, rightLimit - getHalfWidth(marker));
    rightLimit = marker.labelX - getHalfWidth(marker);
  }
  return placed;
}
