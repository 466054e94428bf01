import type { StepRecord } from "@step-league/core";

export type HealthAccess =
  /** A browser, or a device with no health store. */
  | "unsupported"
  /** Health Connect is missing or out of date. */
  | "needsInstall"
  | "notAsked"
  | "denied"
  /** Steps can be read only while the app is open. */
  | "foregroundOnly"
  /** On iOS this means only that the player was asked: a denial reads as no steps. */
  | "granted";

export interface HealthRecord extends StepRecord {
  /** A product's name, never the device's own, which holds its owner's. */
  sourceName: string;
}

export interface HealthReading {
  platformTotal: number;
  records: HealthRecord[];
}

/** The phone's health store. */
export interface HealthStore {
  /** What the phone calls it. */
  name: string;
  access(): Promise<HealthAccess>;
  requestAccess(): Promise<void>;
  /** Opens the place where the player can allow access, or install the store. */
  openSettings(): Promise<void>;
  /**
   * Rejects when the store can't be read. The total is read before the records, so that steps
   * typed in between can never be in the total without their record.
   */
  read(window: { from: number; to: number }): Promise<HealthReading>;
  /** Calls back when steps arrive, waking the app if the platform can. */
  watch?(onSteps: () => void): Promise<void>;
}

export function canRead(access: HealthAccess): boolean {
  return access === "granted" || access === "foregroundOnly";
}
