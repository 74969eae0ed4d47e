import type { Sharing } from "@/lib/services";

/** Files download, a PDF goes through the print dialog, and text goes to the clipboard. */
export const sharing: Sharing = {
  async shareFile(name, type, contents) {
    const href = URL.createObjectURL(new Blob([contents], { type }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
  async sharePdf(name, html) {
    sharing.forget();
    const frame = Object.assign(document.createElement("iframe"), {
      id: "printed",
      title: name,
      srcdoc: html,
      hidden: true,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  shareText: (message) => navigator.clipboard.writeText(message).catch(() => console.log(message)),
  forget: () => document.getElementById("printed")?.remove(),
};
