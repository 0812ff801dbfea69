import { describeEmergency } from "../lib/aircraft/squawks";
import type { Aircraft } from "../models/aircraft";
import type { PollerContext } from "./Poller";

export interface EmergencyAnnouncer {
  /** Announces each emergency in the map's data set whose hex and code are new this session. */
  announceNewEmergencies(): void;
  /** Removes the banners of aircraft that have left the data set or changed their code. */
  removeEndedEmergencies(): void;
}

function getEmergencyKey({ hex, squawk }: Aircraft): string {
  return `${hex}:${squawk}`;
}

export function createEmergencyAnnouncer({ services, stores }: PollerContext): EmergencyAnnouncer {
  const announcedKeys = new Set<string>();

  function listEmergencies(): Aircraft[] {
    return stores.aircraft.getState().aircraft.filter(({ isEmergency }) => isEmergency);
  }

  return {
    announceNewEmergencies() {
      // A response can arrive after the app has left the foreground, where no banner is seen.
      if (!stores.device.getState().isForeground) return;
      const newEmergencies = listEmergencies().filter(
        (aircraft) => !announcedKeys.has(getEmergencyKey(aircraft)),
      );
      if (newEmergencies.length === 0) return;

      stores.aircraft.setState(({ announcedEmergencies }) => ({
        announcedEmergencies: [...newEmergencies, ...announcedEmergencies],
      }));
      services.haptics.play("warning");
      const { spokenAnnouncementsOn } = stores.settings.getState().settings;
      for (const aircraft of newEmergencies) {
        announcedKeys.add(getEmergencyKey(aircraft));
        const { title, message } = describeEmergency(aircraft);
        if (spokenAnnouncementsOn) services.speech.speak(`${title}. ${message}`);
      }
    },

    removeEndedEmergencies() {
      const { announcedEmergencies } = stores.aircraft.getState();
      if (announcedEmergencies.length === 0) return;
      const activeKeys = new Set(listEmergencies().map(getEmergencyKey));
      stores.aircraft.setState({
        announcedEmergencies: announcedEmergencies.filter((aircraft) =>
          activeKeys.has(getEmergencyKey(aircraft)),
        ),
      });
    },
  };
}
