import { setStringAsync } from "expo-clipboard";
import { toast } from "@/shared/components/feedback/toast";

export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(confirmation);
  else toast.error("Couldn't copy. Select the text and copy it by hand.");
}
