import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a file to the share sheet, where it can be saved or sent. */
export async function saveFile(
  name: string,
  mimeType: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
