import { TurboModuleRegistry } from "react-native";
import { withoutPersonalData } from "./withoutPersonalData";

type Reporter = (error: unknown) => void;

function startCrashlytics(): Reporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing Firebase throws in a build without it.
  const firebase: typeof import("@react-native-firebase/crashlytics") = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  // Crashlytics has just taken over uncaught errors, and would send their messages as they are.
  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => reportUncaught(withoutPersonalData(error), fatal));
  return (error) => firebase.recordError(crashlytics, withoutPersonalData(error));
}

/** Crashlytics is linked only into builds that had the operator's Firebase files. */
export const reportError: Reporter = TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")
  ? startCrashlytics()
  : () => {};
