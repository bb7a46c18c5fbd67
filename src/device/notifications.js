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

export async function pendingNotifications() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body } }) => ({
    id: identifier,
    title,
    body,
  }));
}

/** Replaces any pending one with the same id. One whose time has come is shown at once. */
export function scheduleNotification({ id, fireAt, title, body, data }) {
  const date = fireAt * 1000;
  // A date in the past is rejected on iOS and silently dropped on Android.
  const when = date > Date.now() && { type: Notifications.SchedulableTriggerInputTypes.DATE, date };
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, interruptionLevel: "timeSensitive" },
    trigger: { ...when, channelId: CHANNEL_ID },
  });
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
