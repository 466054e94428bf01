import * as SecureStore from "expo-secure-store";

const KEY = "session-token";

export const tokenVault = {
  /** Null when there is no token; rejects when the phone will not show it yet. */
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  async write(token: string): Promise<void> {
    // Overwriting would keep the old item's accessibility.
    await SecureStore.deleteItemAsync(KEY);
    // The default hides the token while the phone is locked, which is when background syncs run.
    await SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
