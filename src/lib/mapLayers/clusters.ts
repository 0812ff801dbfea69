import type { Coordinate } from "../../models/geo";
import { getWorldSize, projectLatitude, projectLongitude } from "./projection";

export interface Cluster<T> {
  /** The first member. The cluster is drawn at its position. */
  leader: T;
  count: number;
  /** The leader's position, in units of the cluster radius. */
  x: number;
  y: number;
}

function findNearbyCluster<T>(
  clustersByCell: Map<number, Cluster<T>[]>,
  columnCount: number,
  x: number,
  y: number,
): Cluster<T> | undefined {
  for (let row = Math.floor(y) - 1; row <= y + 1; row += 1) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column += 1) {
      const nearbyCluster = clustersByCell
        .get(row * columnCount + column)
        ?.find((cluster) => Math.hypot(cluster.x - x, cluster.y - y) < 1);
      if (nearbyCluster) return nearbyCluster;
    }
  }
  return undefined;
}

/**
 * Adds each marker to an earlier marker's cluster within `radius` points, or starts a new one.
 * Pass the most important markers first, so that they lead.
 */
export function clusterMarkers<T extends Coordinate>(
  markers: readonly T[],
  zoom: number,
  radius: number,
): Cluster<T>[] {
  const scale = getWorldSize(zoom) / radius;
  const columnCount = Math.ceil(scale);
  const clusters: Cluster<T>[] = [];
  const clustersByCell = new Map<number, Cluster<T>[]>();
  markers.forEach((marker) => {
    const x = projectLongitude(marker.lon) * scale;
    const y = projectLatitude(marker.lat) * scale;
    const nearbyCluster = findNearbyCluster(clustersByCell, columnCount, x, y);
    if (nearbyCluster) {
      nearbyCluster.count += 1;
      return;
    }
    const cluster = { leader: marker, count: 1, x, y };
    const cell = Math.floor(y) * columnCount + Math.floor(x);
    clusters.push(cluster);
    clustersByCell.set(cell, (clustersByCell.get(cell) ?? []).concat(cluster));
  });
  return clusters;
}
