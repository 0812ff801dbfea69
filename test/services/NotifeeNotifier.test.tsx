import { AlarmType } from "@notifee/react-native";
import validateChannel from "@notifee/react-native/dist/validators/validateAndroidChannel";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";
import { Platform } from "react-native";

import { yieldToEventLoop } from "../../src/lib/time";

const IS_ANDROID = Platform.OS === "android";
const INCIDENT_TARGET = { kind: "incident", incidentId: "usgs:us1" };

let notifee;
let notifier;
let createNotifeeNotifier;

// The tap state belongs to the process, so each test loads the modules anew.
beforeEach(() => {
  jest.resetModules();
  jest.spyOn(jest.requireActual("react-native").Platform, "Version", "get").mockReturnValue(34);
  notifee = jest.requireMock("@notifee/react-native").default;
  notifee.getInitialNotification.mockResolvedValue(null);
  ({ createNotifeeNotifier } = jest.requireActual("../../src/services/device/NotifeeNotifier"));
  notifier = createNotifeeNotifier();
});

async function showIncident(title = "Quake", body = "12 km north", channel = "ordinary") {
  await notifier.notify(title, body, "usgs:us1", channel);
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(register, notification, type = notifee.EventType.PRESS) {
  return register.mock.lastCall[0]({ type, detail: { notification } });
}

function listenForTaps() {
  const targets = [];
  notifier.onTap((target) => targets.push(target));
  return targets;
}

describe("showing", () => {
  it.each(["serious", "ordinary", "silent"])(
    "passes Notifee's own validation on the %s channel",
    async (channel) => {
      const notification = validateNotification(
        await showIncident("Quake", "12 km north", channel),
      );

      expect(notification[Platform.OS]).toMatchObject(
        IS_ANDROID
          ? { channelId: channel, smallIcon: "ic_notification", pressAction: { id: "default" } }
          : { foregroundPresentationOptions: { list: true, banner: channel !== "silent" } },
      );
    },
  );

  it("creates three alert channels and one for reminders", async () => {
    await showIncident();

    const channels = notifee.createChannels.mock.lastCall[0].map(validateChannel);
    expect(channels.map(({ id, importance, sound }) => [id, importance, sound])).toEqual([
      ["serious", 4, "default"],
      ["ordinary", 3, "default"],
      ["silent", 2, undefined],
      ["reminders", 4, "default"],
    ]);
  });

  it("escapes agency text only where the platform parses HTML", async () => {
    const { title, body } = await showIncident("Fire & <b>smoke", "A\nB");

    expect([title, body]).toEqual(
      IS_ANDROID ? ["Fire &amp; &lt;b&gt;smoke", "A<br>B"] : ["Fire & <b>smoke", "A\nB"],
    );
  });

  it("schedules a reminder with an inexact alarm", async () => {
    const triggerAt = Date.now() + 60_000;

    await notifier.scheduleReminder({
      id: "pass",
      title: "ISS",
      body: "Soon",
      noradId: 1,
      triggerAt,
    });

    expect(validateTrigger(notifee.createTriggerNotification.mock.lastCall[1])).toMatchObject({
      timestamp: triggerAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

describe("permission", () => {
  const DENIED = { authorizationStatus: 0 };

  it("treats Android's denial before the first prompt as undetermined", async () => {
    notifee.getNotificationSettings.mockResolvedValue(DENIED);

    expect(await notifier.getPermission()).toBe(IS_ANDROID ? "undetermined" : "denied");
  });

  it("reports a refused prompt as denied", async () => {
    notifee.getNotificationSettings.mockResolvedValue(DENIED);
    notifee.requestPermission.mockResolvedValue(DENIED);

    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe("denied");
  });

  it("lists a blocked channel", async () => {
    notifee.isChannelBlocked.mockImplementation(async (channelId) => channelId === "serious");

    expect(await notifier.listBlockedChannels()).toEqual(["serious"]);
  });
});

describe("taps", () => {
  it.each(["onForegroundEvent", "onBackgroundEvent"])(
    "reports a tap from %s",
    async (methodName) => {
      const targets = listenForTaps();

      await emitEvent(notifee[methodName], await showIncident());

      expect(targets).toEqual([INCIDENT_TARGET]);
    },
  );

  it("ignores a dismissal", async () => {
    const targets = listenForTaps();

    emitEvent(notifee.onForegroundEvent, await showIncident(), notifee.EventType.DISMISSED);

    expect(targets).toEqual([]);
  });

  it("reports a launching tap once, although it precedes the handler", async () => {
    const notification = await showIncident();
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await emitEvent(notifee.onBackgroundEvent, notification);

    const targets = listenForTaps();
    await yieldToEventLoop();

    expect(targets).toEqual([INCIDENT_TARGET]);
  });

  it("reports the initial notification on Android, where a launch may send no event", async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: await showIncident() });

    const targets = listenForTaps();
    await yieldToEventLoop();

    expect(targets).toEqual(IS_ANDROID ? [INCIDENT_TARGET] : []);
  });

  it("keeps reporting taps after the background task has created its own notifier", async () => {
    const targets = listenForTaps();
    createNotifeeNotifier();

    await emitEvent(notifee.onBackgroundEvent, await showIncident());

    expect(targets).toEqual([INCIDENT_TARGET]);
  });

  it("restores a reminder's NORAD id as a number", async () => {
    const targets = listenForTaps();
    await notifier.scheduleReminder({
      id: "pass",
      title: "ISS",
      body: "Soon",
      noradId: 25544,
      triggerAt: 1,
    });

    emitEvent(notifee.onForegroundEvent, notifee.createTriggerNotification.mock.lastCall[0]);

    expect(targets).toEqual([{ kind: "spacecraft", noradId: 25544 }]);
  });
});
