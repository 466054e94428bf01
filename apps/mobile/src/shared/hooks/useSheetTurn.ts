import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

const HANDOVER_MS = 50;

/**
 * Whether a sheet that is wanted may show. iOS never shows one that opens while another is open or
 * closing, so a sheet waits a moment, and gives way when a link brings another screen to the front.
 */
export function useSheetTurn(wanted: boolean): boolean {
  const [hasTurn, setHasTurn] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!wanted) return;
      // A sheet makes room only for a keyboard that it sees open.
      Keyboard.dismiss();
      const timer = setTimeout(() => setHasTurn(true), HANDOVER_MS);
      return () => {
        clearTimeout(timer);
        setHasTurn(false);
      };
    }, [wanted]),
  );
  return wanted && hasTurn;
}
