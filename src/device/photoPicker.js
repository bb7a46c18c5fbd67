import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const LONGEST_SIDE = 1600;
const OPTIONS = { mediaTypes: ["images"] };

export class CameraDeniedError extends Error {}

/** Re-encoding as JPEG drops the location tags, and makes HEIC readable anywhere. */
async function reencoded({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  context.release();
  image.release();
  return saved.uri;
}

const photoFrom = (result) => (result?.assets?.length ? reencoded(result.assets[0]) : null);

/** Up to Android 9, opening the camera asks for storage too, and rejects if that is refused. */
function rethrowAsDenied(error) {
  throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? new CameraDeniedError() : error;
}

/** A temporary JPEG's URI, or null if the brewer cancels. The system's gallery needs no permission. */
export async function pickPhoto(source) {
  if (source === "gallery") return photoFrom(await ImagePicker.launchImageLibraryAsync(OPTIONS));
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError();
  return photoFrom(await ImagePicker.launchCameraAsync(OPTIONS).catch(rethrowAsDenied));
}

/** The photo that was being picked when Android killed the app, or null. */
export const interruptedPhoto = async () => photoFrom(await ImagePicker.getPendingResultAsync());
