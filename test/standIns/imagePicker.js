// expo-image-picker, giving a fixed photo or a denied permission.
export const PICKED = {
  canceled: false,
  assets: [{ uri: "file:///cache/picked.heic", width: 4000, height: 3000 }],
};

export const picker = {
  reset: () =>
    Object.assign(picker, { isCameraAllowed: true, result: PICKED, pendingResult: null }),
};
picker.reset();

export const requestCameraPermissionsAsync = jest.fn(async () => ({
  granted: picker.isCameraAllowed,
}));
export const launchCameraAsync = jest.fn(async () => picker.result);
export const launchImageLibraryAsync = jest.fn(async () => picker.result);

/** Android hands over an interrupted result only once. */
export async function getPendingResultAsync() {
  const { pendingResult } = picker;
  picker.pendingResult = null;
  return pendingResult;
}
