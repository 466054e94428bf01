import { copyText } from "./clipboard";

/** Phone browsers have a share sheet. Elsewhere the clipboard is what people expect. */
export async function shareText(message: string): Promise<void> {
  if ("share" in navigator && matchMedia("(pointer: coarse)").matches) {
    const dismissedOrSent = await navigator.share({ text: message }).then(
      () => true,
      (error: Error) => error.name === "AbortError",
    );
    if (dismissedOrSent) return;
  }
  await copyText(message, "Copied. Paste it into a message.");
}
