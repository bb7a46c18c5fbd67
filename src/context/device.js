// The parts of the phone that screens use as they are.
export { onNotificationTap } from "../device/notifications";
export { CameraDeniedError } from "../device/photoPicker";
export { ScreenAwake } from "../device/screenAwake";
export { openSystemSettings, usesDecimalComma } from "../device/system";
