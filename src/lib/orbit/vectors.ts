import type { Coordinate } from "../../models/geo";
import { RADIANS_PER_DEGREE } from "../geo/sphere";

/** In the Earth-fixed frame, x points to 0° N 0° E and z to the North Pole. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function convertToUnitVector({ lat, lon }: Coordinate): Vector {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: cosLat * Math.cos(lon * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** The length of the vector does not matter. */
export function convertToCoordinate({ x, y, z }: Vector): Coordinate {
  return {
    lat: Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}
