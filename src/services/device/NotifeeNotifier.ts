import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationIOS,
  type NotificationSettings,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { z } from "zod";

import { runDetached } from "../../lib/logging";
import {
  ALERT_CHANNELS,
  type AlertChannel,
  type NotificationTarget,
} from "../../models/notification";
import type { PermissionStatus } from "../../models/permission";
import { PALETTE } from "../../theme/colors";
import type { Notifier, SummaryNotification } from "../Notifier";
import type { Unsubscribe } from "../Unsubscribe";

type ChannelId = AlertChannel | "reminders";
type NotificationContent = Omit<SummaryNotification, "channel"> & { channel: ChannelId };

// Android 13 introduced the notification prompt.
const FIRST_API_LEVEL_WITH_PROMPT = 33;

// Android fixes a channel's importance and sound at creation; changing either needs a new id.
const ANDROID_CHANNELS: (AndroidChannel & { id: ChannelId })[] = [
  {
    id: "serious",
    name: "Serious warnings",
    description: "Watch and Act, warnings and emergencies near you or a saved location",
    importance: AndroidImportance.HIGH,
    sound: "default",
  },
  {
    id: "ordinary",
    name: "Nearby incidents",
    description: "Advice and other new incidents",
    importance: AndroidImportance.DEFAULT,
    sound: "default",
  },
  {
    id: "silent",
    name: "Minor incidents",
    description: "One silent summary of planned burns and minor call-outs",
    importance: AndroidImportance.LOW,
    vibration: false,
  },
  {
    id: "reminders",
    name: "Pass reminders",
    description: "Spacecraft passes that you asked to be reminded of",
    importance: AndroidImportance.HIGH,
    sound: "default",
  },
];

const IOS_OPTIONS: Record<ChannelId, NotificationIOS> = {
  serious: { sound: "default", interruptionLevel: "timeSensitive" },
  ordinary: { sound: "default", interruptionLevel: "active" },
  silent: {
    interruptionLevel: "passive",
    foregroundPresentationOptions: { banner: false, sound: false, list: true },
  },
  reminders: { sound: "default", interruptionLevel: "active" },
};

// Every value in a notification's `data` is stored as a string.
const tapDataSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("incident"), incidentId: z.string() }),
  z.object({ kind: z.literal("spacecraft"), noradId: z.coerce.number() }),
  z.object({ kind: z.literal("incident-list") }),
  z.object({ kind: z.literal("alert-settings") }),
]);

// Notifee keeps one background handler per process, so every notifier shares the tap state.
const tapHandlers = new Set<(target: NotificationTarget) => void>();
const reportedTapKeys = new Set<string>();
let pendingTarget: NotificationTarget | undefined;
let stopForegroundEvents: Unsubscribe | undefined;

function reportTap(notification: Notification | undefined): void {
  const target = tapDataSchema.safeParse(notification?.data).data;
  // Android reports a launching tap twice: as an event and as the initial notification.
  const tapKey = JSON.stringify([notification?.id, notification?.data?.createdAt]);
  if (!target || reportedTapKeys.has(tapKey)) return;
  reportedTapKeys.add(tapKey);
  if (tapHandlers.size === 0) pendingTarget = target;
  tapHandlers.forEach((handler) => handler(target));
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

function subscribeToTaps(handler: (target: NotificationTarget) => void): Unsubscribe {
  tapHandlers.add(handler);
  if (pendingTarget) handler(pendingTarget);
  pendingTarget = undefined;
  // iOS delivers the launching tap as an ordinary event.
  if (Platform.OS === "android") {
    runDetached(
      "Reading the launching notification",
      notifee.getInitialNotification().then((initial) => reportTap(initial?.notification)),
    );
  }
  return () => tapHandlers.delete(handler);
}

/** Notifee parses titles and bodies as HTML on Android, and shows them unchanged on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== "android") return text;
  return text
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;")
    .replace(/\n/g, "<br>");
}

function createNotification(content: NotificationContent): Notification {
  const { id, channel, target } = content;
  const body = escapeText(content.body);
  const data = Object.entries({ ...target, createdAt: Date.now() });
  return {
    id,
    title: escapeText(content.title),
    body,
    data: Object.fromEntries(data.map(([name, value]) => [name, String(value)])),
    android: {
      channelId: channel,
      smallIcon: "ic_notification",
      color: PALETTE.accent,
      // Without a press action, a tap does not open the app.
      pressAction: { id: "default" },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: IOS_OPTIONS[channel],
  };
}

async function displayNotification(content: NotificationContent): Promise<void> {
  await notifee.createChannels(ANDROID_CHANNELS);
  await notifee.displayNotification(createNotification(content));
}

/** Call at start-up, outside any component: a tap can arrive before the first render. */
export function createNotifeeNotifier(): Notifier {
  stopForegroundEvents ??= notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  // Android reports "denied" before the first prompt too; only a request can tell the two apart.
  let mayPromptOnAndroid =
    Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT;

  function parsePermission({ authorizationStatus }: NotificationSettings): PermissionStatus {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
    if (authorizationStatus !== AuthorizationStatus.DENIED) return "granted";
    return mayPromptOnAndroid ? "undetermined" : "denied";
  }

  return {
    getPermission: async () => parsePermission(await notifee.getNotificationSettings()),

    async requestPermission() {
      await notifee.createChannels(ANDROID_CHANNELS);
      const settings = await notifee.requestPermission();
      mayPromptOnAndroid = false;
      return parsePermission(settings);
    },

    async listBlockedChannels() {
      const blockedFlags = await Promise.all(
        ALERT_CHANNELS.map((channel) => notifee.isChannelBlocked(channel)),
      );
      return ALERT_CHANNELS.filter((_channel, index) => blockedFlags[index]);
    },

    notify: (title, body, incidentId, channel = "ordinary") =>
      displayNotification({
        id: incidentId,
        title,
        body,
        channel,
        target: { kind: "incident", incidentId },
      }),

    notifySummary: displayNotification,

    async scheduleReminder({ id, title, body, noradId, triggerAt }) {
      const target = { kind: "spacecraft", noradId } as const;
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.createTriggerNotification(
        createNotification({ id, title, body, channel: "reminders", target }),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: triggerAt,
          // An inexact alarm fires during Doze and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancelReminder: (id) => notifee.cancelTriggerNotification(id),
    listReminderIds: () => notifee.getTriggerNotificationIds(),
    onTap: subscribeToTaps,
  };
}
