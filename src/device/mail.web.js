// A mailto: link cannot carry photos, so a browser downloads the record instead.

export const canMail = async () => false;

export async function sharePage({ html }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([html], { type: "text/html" }));
  link.download = "brew-record.html";
  link.click();
  URL.revokeObjectURL(link.href);
}
