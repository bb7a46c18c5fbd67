import { File, Paths } from "expo-file-system";
import * as MailComposer from "expo-mail-composer";
import * as Sharing from "expo-sharing";

export const canMail = () => MailComposer.isAvailableAsync();

/** Android reports "sent" even on cancel, so the result is of no use. */
export async function composeMail({ subject, body, attachments }) {
  await MailComposer.composeAsync({ subject, body, attachments, isHtml: false });
}

/** The share sheet takes one file and no text. */
export async function sharePage({ title, html }) {
  const file = new File(Paths.cache, "brew-record.html");
  file.create({ overwrite: true });
  file.write(html);
  await Sharing.shareAsync(file.uri, {
    dialogTitle: title,
    mimeType: "text/html",
    UTI: "public.html",
  });
}
