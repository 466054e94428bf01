import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type NotificationKind = "walkReminders" | "eveningWarning" | "closeWarning";

interface NotificationToggles extends Record<NotificationKind, boolean> {
  setEnabled(kind: NotificationKind, enabled: boolean): void;
}

/** Which kinds of notification this phone shows. */
export const useNotificationsStore = create<NotificationToggles>()(
  persist(
    (set) => ({
      walkReminders: true,
      eveningWarning: true,
      closeWarning: true,
      setEnabled: (kind, enabled) => set({ [kind]: enabled }),
    }),
    { name: "notification-toggles", storage: createJSONStorage(() => AsyncStorage) },
  ),
);
