import type { Href } from "expo-router";
import { Platform } from "react-native";

const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "");

/** A phone build is told its server; the web app is served by it. */
export const SERVER_URL: string = configured || (Platform.OS === "web" ? window.location.origin : "");

/** The whole address of a file on the server. */
export function serverUrl(path: string): string {
  return SERVER_URL + path;
}

/** A link for others. A host may have opened the page by an address that only they can reach. */
export function shareUrl(page: Href): string {
  const tag = Platform.OS === "web" ? document.querySelector<HTMLMetaElement>("meta[name=public-url]") : null;
  return `${tag?.content ?? SERVER_URL}${page}`;
}
