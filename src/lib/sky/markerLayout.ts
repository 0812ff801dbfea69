import type { PlotPoint } from "./plotGeometry";

export const MARKER_ICON_SIZE = 22;
export const MARKER_LABEL_HEIGHT = 14;

// Keeps the centre of each icon outside the 44-point target of every other icon.
const MIN_ICON_DISTANCE = 25;
// An upper estimate for capitals at the label's font size.
const LABEL_CHARACTER_WIDTH = 7.6;

/** A rectangle given by its centre. */
export interface Box extends PlotPoint {
  width: number;
  height: number;
}

export interface MarkerInput extends PlotPoint {
  label?: string;
}

export interface MarkerLayout {
  /** True when an earlier marker leaves no room for this one's icon. */
  isCollapsed: boolean;
  /** Relative to the marker. Undefined when the label fits on no side. */
  labelBox?: Box;
}

export interface PlotLayout {
  /** In the order of the markers. */
  markerLayouts: MarkerLayout[];
  /** Every icon, label and line segment, relative to the centre of the plot. */
  occupiedBoxes: Box[];
}

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getIconBox({ x, y }: PlotPoint): Box {
  return { x, y, width: MARKER_ICON_SIZE, height: MARKER_ICON_SIZE };
}

function listSegmentBoxes(line: readonly PlotPoint[]): Box[] {
  return line.map((end, index) => {
    const start = line[index - 1] ?? end;
    return {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      width: Math.abs(end.x - start.x),
      height: Math.abs(end.y - start.y),
    };
  });
}

function isInsideCircle({ x, y, width, height }: Box, radius: number): boolean {
  return Math.hypot(Math.abs(x) + width / 2, Math.abs(y) + height / 2) <= radius;
}

/** Returns the boxes below, above, right of and left of an icon at the origin. */
function listLabelCandidates(label: string): Box[] {
  const width = Math.ceil(label.length * LABEL_CHARACTER_WIDTH);
  const offsetX = (MARKER_ICON_SIZE + width) / 2 + 1;
  const offsetY = (MARKER_ICON_SIZE + MARKER_LABEL_HEIGHT) / 2 + 1;
  return [
    { x: 0, y: offsetY },
    { x: 0, y: -offsetY },
    { x: offsetX, y: 0 },
    { x: -offsetX, y: 0 },
  ].map((offset) => ({ ...offset, width, height: MARKER_LABEL_HEIGHT }));
}

/**
 * Lays out `markers` so that no icon or label covers another and every label is within
 * `maxRadius` of the centre and clear of `line`. Earlier markers have priority.
 */
export function layOutMarkers(
  markers: readonly MarkerInput[],
  maxRadius: number,
  line: readonly PlotPoint[] = [],
): PlotLayout {
  const iconMarkers: MarkerInput[] = [];
  for (const marker of markers) {
    const hasRoom = iconMarkers.every(
      ({ x, y }) => Math.hypot(marker.x - x, marker.y - y) >= MIN_ICON_DISTANCE,
    );
    if (hasRoom) iconMarkers.push(marker);
  }

  const occupiedBoxes = [...iconMarkers.map(getIconBox), ...listSegmentBoxes(line)];

  function reserveLabelBox({ x, y, label }: MarkerInput): Box | undefined {
    for (const candidate of label ? listLabelCandidates(label) : []) {
      const box = { ...candidate, x: x + candidate.x, y: y + candidate.y };
      if (!isInsideCircle(box, maxRadius)) continue;
      if (occupiedBoxes.some((occupiedBox) => areOverlapping(box, occupiedBox))) continue;
      occupiedBoxes.push(box);
      return candidate;
    }
    return undefined;
  }

  const markerLayouts = markers.map((marker) =>
    iconMarkers.includes(marker)
      ? { isCollapsed: false, labelBox: reserveLabelBox(marker) }
      : { isCollapsed: true },
  );
  return { markerLayouts, occupiedBoxes };
}
