import type { Coordinate } from "../models/geo";

export interface RouteEstimate {
  distanceKm: number;
  durationMs: number;
}

export interface RoutingService {
  /** Returns the straight-line distance and the time to drive it at an assumed average speed. */
  estimateRoute(origin: Coordinate, destination: Coordinate): RouteEstimate;
  /** Hands `destination` to the system maps app. The URL carries no origin. */
  openDirections(destination: Coordinate): Promise<void>;
}
