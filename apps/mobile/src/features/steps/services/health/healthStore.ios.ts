import {
  AuthorizationRequestStatus,
  configureBackgroundTypes,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
  type QuantitySampleTyped,
} from "@kingstinct/react-native-healthkit";
import { Linking } from "react-native";
import type { HealthRecord, HealthStore } from "../../types/health";
import { productName } from "./productName";

const STEPS = "HKQuantityTypeIdentifierStepCount";
const READ_STEPS = { toRead: [STEPS] } as const;

export const healthStore: HealthStore = {
  name: "Apple Health",

  async access() {
    if (!isHealthDataAvailable()) return "unsupported";
    const status = await getRequestStatusForAuthorization(READ_STEPS);
    if (status === AuthorizationRequestStatus.unknown) throw new Error("HealthKit did not answer.");
    return status === AuthorizationRequestStatus.unnecessary ? "granted" : "notAsked";
  },

  async requestAccess() {
    await requestAuthorization(READ_STEPS);
  },

  // Health permissions are not on the app's own page in Settings.
  openSettings: () => Linking.openURL("x-apple-health://"),

  async read({ from, to }) {
    if (!(await isProtectedDataAvailableAsync())) throw new Error("The phone is locked.");
    const query = {
      unit: "count",
      filter: { date: { startDate: new Date(from), endDate: new Date(to) } },
    } as const;
    const total = await queryStatisticsForQuantity(STEPS, ["cumulativeSum"], query);
    const samples = await queryQuantitySamples(STEPS, { ...query, limit: 0 });
    return { platformTotal: total.sumQuantity?.quantity ?? 0, records: samples.map(toRecord) };
  },

  async watch(onSteps) {
    // In this order: configuring drops the subscriptions made before it.
    await configureBackgroundTypes([STEPS], UpdateFrequency.immediate);
    subscribeToChanges(STEPS, onSteps);
  },
};

function toRecord(sample: QuantitySampleTyped<typeof STEPS>): HealthRecord {
  const app = sample.sourceRevision.source.bundleIdentifier;
  const model = sample.device?.model ?? "";
  const source = /watch/i.test(model) ? "watch" : /iphone/i.test(model) ? "phone" : "other";
  const appleDevice = { watch: "Apple Watch", phone: "iPhone", other: undefined }[source];
  return {
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    steps: sample.quantity,
    typed: Boolean(sample.metadata?.HKWasUserEntered),
    origin: `${app} ${model}`,
    source,
    sourceName: (app.startsWith("com.apple.") ? appleDevice : productName(app)) ?? healthStore.name,
  };
}
