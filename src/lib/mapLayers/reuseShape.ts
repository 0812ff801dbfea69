import type { Geometry } from "geojson";

import type { FeatureProperties, Shape } from "./features";

/** An outline is compared by identity, since the outline of an unchanged area is cached. */
function isSameGeometry(first: Geometry, second: Geometry): boolean {
  if (first.type !== "Point" || second.type !== "Point") return first === second;
  return (
    first.coordinates[0] === second.coordinates[0] && first.coordinates[1] === second.coordinates[1]
  );
}

function hasSameProperties(first: FeatureProperties, second: FeatureProperties): boolean {
  const names = Object.keys(first);
  return (
    names.length === Object.keys(second).length &&
    names.every((name) => first[name] === second[name])
  );
}

/** Returns `previous` when `next` draws the same, so that the native map is not sent it again. */
export function reuseShape(previous: Shape, next: Shape): Shape {
  const isSame =
    previous.features.length === next.features.length &&
    previous.features.every(({ geometry, properties }, index) => {
      const feature = next.features[index];
      return (
        feature !== undefined &&
        isSameGeometry(geometry, feature.geometry) &&
        hasSameProperties(properties, feature.properties)
      );
    });
  return isSame ? previous : next;
}
