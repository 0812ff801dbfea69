import type { GroundTrack, SpacecraftPosition, StarlinkMarker } from "../../models/spacecraft";
import {
  createFeature,
  createPoint,
  createShape,
  type FeatureProperties,
  type PointFeature,
  type Shape,
} from "./features";

export function buildSpacecraftShapes(
  positions: readonly SpacecraftPosition[],
  selectedNoradId: number | undefined,
): { spacecraft: Shape; spacecraftLabels: Shape } {
  const labels: PointFeature[] = [];
  const markers = positions.map((position) => {
    const { noradId, group, name } = position;
    const properties: FeatureProperties = { noradId, group };
    if (noradId === selectedNoradId) properties.isSelected = true;
    if (group === "station" || noradId === selectedNoradId) {
      labels.push(createPoint(position, { label: name }));
    }
    return createPoint(position, properties);
  });
  return { spacecraft: createShape(markers), spacecraftLabels: createShape(labels) };
}

export function buildStarlinkShape(markers: readonly StarlinkMarker[]): Shape {
  return createShape(
    markers.map((marker) =>
      createPoint(
        marker,
        marker.noradId === undefined ? { count: marker.count } : { noradId: marker.noradId },
      ),
    ),
  );
}

export function buildGroundTrackShape(tracks: readonly GroundTrack[]): Shape {
  return createShape(
    tracks.flatMap(({ noradId, group, ahead, behind }) =>
      [
        { coordinates: behind, isAhead: false },
        { coordinates: ahead, isAhead: true },
      ]
        .filter(({ coordinates }) => coordinates.length > 0)
        .map(({ coordinates, isAhead }) =>
          createFeature({ type: "MultiLineString", coordinates }, { noradId, group, isAhead }),
        ),
    ),
  );
}
