import type { AlertSnapshots } from "../../models/alert";
import type { Incident } from "../../models/incident";

// An incident's outline can be large, and older notifications have left the tray.
const MAX_NOTIFIED_INCIDENT_COUNT = 20;

/**
 * Returns the incidents that a notification can open, newest first and each in its listed version.
 * Returns `notifiedIncidents` itself when nothing has changed.
 */
export function updateNotifiedIncidents(
  notifiedIncidents: readonly Incident[],
  addedIncidents: readonly Incident[],
  snapshots: AlertSnapshots,
): readonly Incident[] {
  const earlierIncidents = notifiedIncidents
    .filter(({ id }) => !addedIncidents.some((added) => added.id === id))
    .map((stored) => {
      const listed = snapshots[stored.feedId]?.incidents.find(({ id }) => id === stored.id);
      return listed && isRevision(listed, stored) ? listed : stored;
    });
  const incidents = [...addedIncidents, ...earlierIncidents].slice(0, MAX_NOTIFIED_INCIDENT_COUNT);
  const isUnchanged = incidents.every((incident, index) => incident === notifiedIncidents[index]);
  return isUnchanged ? notifiedIncidents : incidents;
}

function isRevision(listed: Incident, stored: Incident): boolean {
  return (
    listed.updatedAt !== stored.updatedAt ||
    listed.severity !== stored.severity ||
    listed.status !== stored.status
  );
}
