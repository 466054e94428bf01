import { Platform } from "react-native";

const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");

/** A phone build is told its server; the web app is served by it. */
export const SERVER_URL: string = configured || (Platform.OS === "web" ? window.location.origin : "");

/** The whole address of a photo, or of a page to share. */
export function serverUrl(path: string): string {
  return SERVER_URL + path;
}
