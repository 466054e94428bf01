const KEEP_FOR_DOWNLOAD_MS = 60_000;

export async function saveFile(
  name: string,
  mimeType: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_FOR_DOWNLOAD_MS);
}
