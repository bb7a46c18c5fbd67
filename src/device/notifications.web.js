// A page cannot schedule notifications, so in a browser every alert is raised in the app.

export const alertPermission = async () => "unsupported";

export const pendingNotifications = async () => [];

export const onNotificationTap = () => undefined;
