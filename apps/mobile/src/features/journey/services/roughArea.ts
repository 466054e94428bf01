import type { LatLng } from "@step-league/core";
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

const GRID_DEGREES = 0.5;

/**
 * Two corners of an area that holds the user, or null without permission. The position is rounded here
 * and kept nowhere, since the map then asks a server for what it shows.
 */
export async function roughArea(): Promise<LatLng[] | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Lowest });
  const corner = (degrees: number, side: number): number =>
    (Math.round(degrees / GRID_DEGREES) + side) * GRID_DEGREES;
  return [-0.6, 0.6].map((side) => ({
    lat: corner(coords.latitude, side),
    lng: corner(coords.longitude, side),
  }));
}
