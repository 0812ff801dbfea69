// A brute-force reading of raw Victorian responses. It shares no code with the app.
const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const WARNING_RANKS = {
  "Community Update": 1,
  Advice: 2,
  "Watch and Act": 3,
  "Emergency Warning": 5,
};
const BUREAU_RANK = 4;
const SERIOUS_RANK = 3;
const CALL_OUT_RANK = 1;

/** Returns 0 for a record that must never make a sound. */
function getRank({ feedType, sourceFeed, sourceOrg, category1, category2, status }) {
  if (sourceOrg === "NSW/RFS" || /^(bom-idv20600|cfa-fdr)/.test(sourceFeed)) return 0;
  if (feedType === "warning") return WARNING_RANKS[category1];
  if (sourceFeed.startsWith("bom-")) return BUREAU_RANK;
  const isHazard = ["Fire", "Flooding", "Earthquake"].includes(category1);
  const isOver = status === "Safe" || status === "Complete";
  return isHazard && !isOver && category2 !== "Planned Burn" ? CALL_OUT_RANK : 0;
}

/** A re-issued warning repeats its event and its list of places. */
function getIdentity({ feedType, id, cap, location }) {
  return feedType === "warning" ? `${cap.event}: ${location}` : String(id);
}

function getRingDistanceKm(ring) {
  let isInside = false;
  let distanceKm = Infinity;
  for (let index = 1; index < ring.length; index += 1) {
    const [[x1, y1], [x2, y2]] = [ring[index - 1], ring[index]];
    if (y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0) isInside = !isInside;
    const projection = -(x1 * (x2 - x1) + y1 * (y2 - y1)) / ((x2 - x1) ** 2 + (y2 - y1) ** 2 || 1);
    const fraction = Math.max(0, Math.min(1, projection));
    distanceKm = Math.min(
      distanceKm,
      Math.hypot(x1 + fraction * (x2 - x1), y1 + fraction * (y2 - y1)),
    );
  }
  return isInside ? 0 : distanceKm;
}

function getFeatureDistanceKm(geometry, user) {
  const toPlane = ([lon, lat]) => [
    (lon - user.lon) * KM_PER_DEGREE * Math.cos(((lat + user.lat) * Math.PI) / 360),
    (lat - user.lat) * KM_PER_DEGREE,
  ];
  const parts = geometry.geometries ?? [geometry];
  const rings = parts.filter(({ type }) => type === "Polygon").map((part) => part.coordinates[0]);
  return rings.length > 0
    ? Math.min(...rings.map((ring) => getRingDistanceKm(ring.map(toPlane))))
    : Math.hypot(...toPlane(parts[0].coordinates));
}

function listRecords(features, user) {
  return features
    .filter(({ properties }) => getRank(properties) > 0)
    .map(({ properties, geometry }) => ({
      id: `vic-emv:${properties.id}`,
      identity: getIdentity(properties),
      rank: getRank(properties),
      distanceKm: getFeatureDistanceKm(geometry, user),
    }));
}

/** Returns the ids that `user` must hear about in `after`, most severe and nearest first. */
export function listExpectedAlertIds(beforeFeatures, afterFeatures, user) {
  const earlierRecords = listRecords(beforeFeatures, user);
  return listRecords(afterFeatures, user)
    .filter(({ id, identity, rank, distanceKm }) => {
      const isInsideSerious = distanceKm === 0 && rank >= SERIOUS_RANK;
      const wasKnown = earlierRecords.some(
        (earlier) =>
          earlier.identity === identity &&
          earlier.rank >= rank &&
          earlier.distanceKm <= (isInsideSerious ? 0 : 25),
      );
      const isUnchanged = earlierRecords.some(
        (earlier) => earlier.id === id && earlier.rank >= rank,
      );
      return distanceKm <= 25 && !wasKnown && (rank >= SERIOUS_RANK || !isUnchanged);
    })
    .sort((first, second) => second.rank - first.rank || first.distanceKm - second.distanceKm)
    .map(({ id }) => id);
}
