// expo-mail-composer, available or not. Like iOS, it rejects a missing attachment.
import { disk } from "./fileSystem";

export const mail = { reset: () => Object.assign(mail, { isAvailable: true }) };
mail.reset();

export const isAvailableAsync = async () => mail.isAvailable;

export const composeAsync = jest.fn(async ({ attachments }) => {
  if (!attachments.every((uri) => disk.files.has(uri)))
    throw new Error("An attachment is missing.");
  return { status: "sent" };
});
