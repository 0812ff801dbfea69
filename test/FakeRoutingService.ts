/** Returns `estimate` for every route and records each hand-off. */
export class FakeRoutingService {
  estimate = { distanceKm: 12, durationMs: 15 * 60_000 };
  openedDestinations = [];

  estimateRoute() {
    return this.estimate;
  }

  async openDirections(destination) {
    this.openedDestinations.push(destination);
  }
}
