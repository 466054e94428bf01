import { Platform } from "react-native";
import type { SyncReport } from "../types/report";
import { healthStore } from "./health/healthStore";

type AccessState = Exclude<SyncReport["access"], null> | "noSteps";

interface AccessHelp {
  tone: "info" | "success" | "warning" | "danger";
  title: string;
  message: string;
  /** The label of the button that shows the system's prompt. */
  ask?: string;
  /** The label of the button that leaves for the system's settings. */
  settings?: string;
}

export function accessState({ access, reading }: SyncReport): AccessState | null {
  return reading === "noSteps" ? "noSteps" : access;
}

const { name } = healthStore;

export const ACCESS_HELP: Record<AccessState, AccessHelp> = {
  unsupported: {
    tone: "info",
    title: "Steps come from your phone",
    message:
      "Steps can't be read on this device, or typed in. To compete, sign in to the app on your iPhone or Android phone with the same e-mail. Here you can host, join and follow leagues.",
  },
  needsInstall: {
    tone: "danger",
    title: `${name} is needed`,
    message: `Android shares steps through ${name}, which is missing or out of date on this phone. You can't compete without it.`,
    settings: `Get ${name}`,
  },
  notAsked: {
    tone: "warning",
    title: "Connect your steps",
    message: `Your steps are read from ${name}, also in the background, so they count without you opening the app. Nothing else is read, and nothing is written.`,
    ask: "Allow step access",
  },
  denied: {
    tone: "danger",
    title: "Step access is off",
    message: `You can't compete without it: every day would count as 0 steps. In ${name}, open App permissions, then Step League, and allow Steps.`,
    settings: `Open ${name} settings`,
  },
  noSteps: {
    tone: "danger",
    title: "No steps found this week",
    message:
      Platform.OS === "ios"
        ? "You can't compete without steps, and step access may be off. In Health, tap your picture, then Apps, then Step League, and turn on Steps."
        : `You can't compete without steps. In the app that counts yours, such as Samsung Health or Fitbit, turn on sharing with ${name}.`,
    settings: `Open ${name}`,
  },
  foregroundOnly: {
    tone: "warning",
    title: "Steps sync only while the app is open",
    message:
      "Allow background access, so that your steps arrive even when you forget. If your phone doesn't offer it, open the app each morning before the day closes.",
    ask: "Allow background access",
    settings: `Open ${name}`,
  },
  granted: {
    tone: "success",
    title: `Connected to ${name}`,
    message: "Your steps sync when you open the app, and in the background when your phone allows it.",
  },
};

export const NO_ANSWER: AccessHelp = {
  tone: "warning",
  title: `${name} didn't answer`,
  message: "The app keeps trying. If this lasts, restart your phone.",
};
