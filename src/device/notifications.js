import * as Notifications from "expo-notifications";

const CHANNEL_ID = "timers";

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. On iOS this resolves to null. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Brewing timers",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400, 200, 400],
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });

/** "granted" or "denied". With `ask`, it first prompts if the system still allows that. */
export async function alertPermission({ ask }) {
  const channel = await ensureChannel();
  let permission = await Notifications.getPermissionsAsync();
  if (ask && !permission.granted && permission.canAskAgain) {
    permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  }
  const isChannelOff = channel?.importance === Notifications.AndroidImportance.NONE;
  return permission.granted && !isChannelOff ? "granted" : "denied";
}

// A force-stop on Android erases the app's alarms, yet the library goes on listing them.
const scheduledSinceLaunch = new Set();

/** Those from before this launch come without their text, so that they are scheduled afresh. */
export async function pendingNotifications() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier: id, content: { title, body } }) =>
    scheduledSinceLaunch.has(id) ? { id, title, body } : { id },
  );
}

/** A date that has passed when it reaches the system is rejected on iOS and dropped on Android. */
function timingOf(date) {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  const msAhead = date - Date.now();
  if (msAhead <= 0) return {};
  return msAhead < 1000 ? { type: TIME_INTERVAL, seconds: 1 } : { type: DATE, date };
}

/** Replaces any pending one with the same id. One whose time has come is shown at once. */
export async function scheduleNotification({ id, fireAt, title, body, data }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, interruptionLevel: "timeSensitive" },
    trigger: { ...timingOf(fireAt * 1000), channelId: CHANNEL_ID },
  });
  scheduledSinceLaunch.add(id);
}

export const cancelNotification = (id) => Notifications.cancelScheduledNotificationAsync(id);

/** Calls `listener(data)` for the tap that launched the app, if any, and for each one after. */
export function onNotificationTap(listener) {
  function handle(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const launch = Notifications.getLastNotificationResponse();
  if (launch) handle(launch);
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
