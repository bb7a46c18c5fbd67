import * as MailComposer from "expo-mail-composer";
import * as Sharing from "expo-sharing";
import { disk } from "../../../test/standIns/fileSystem";
import { mail } from "../../../test/standIns/mailComposer";
import { canMail, composeMail, sharePage } from "../mail";

test.each([true, false])("whether mail is set up (%s) is the phone's answer", async (answer) => {
  mail.isAvailable = answer;
  expect(await canMail()).toBe(answer);
});

test("the composer gets plain text and file addresses, and its status is not passed on", async () => {
  disk.files.set("file:///documents/photos/mash.jpg", "JPEG");
  const attachments = ["file:///documents/photos/mash.jpg"];
  expect(await composeMail({ subject: "Stout", body: "OG < 1.060", attachments })).toBeUndefined();
  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    subject: "Stout",
    body: "OG < 1.060",
    attachments: ["file:///documents/photos/mash.jpg"],
    isHtml: false,
  });
});

test("the share sheet gets one HTML file, typed for both phones, that replaces the last", async () => {
  await sharePage({ title: "Porter", html: "<h1>Porter</h1>" });
  await sharePage({ title: "Stout", html: "<h1>Stout</h1>" });
  expect([...disk.files]).toEqual([["file:///cache/brew-record.html", "<h1>Stout</h1>"]]);
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith("file:///cache/brew-record.html", {
    dialogTitle: "Stout",
    mimeType: "text/html",
    UTI: "public.html",
  });
});

test("a page that cannot be written is not shared", async () => {
  disk.isFull = true;
  await expect(sharePage({ title: "Stout", html: "" })).rejects.toThrow("No space is left.");
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});
