import { Platform } from "react-native";

// Each test starts the app's code afresh with no screen, as a background wake does.

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

async function wakeSignedIn({ keychainLocked = false } = {}) {
  jest.resetModules();
  jest.useFakeTimers({ now: Date.parse("2027-02-08T15:00Z") });
  const fakes = require("../../../../test/fakes/stepsServer");
  const { health } = require("../../../../test/fakes/healthData");
  const keychain = require("expo-secure-store");
  const storage = require("@react-native-async-storage/async-storage");
  await storage.setItem("session-user", JSON.stringify(fakes.userNamed("ana")));
  await keychain.setItemAsync("session-token", "ana");
  if (keychainLocked) keychain.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed"));
  health.data.asked = true;
  fakes.walk(3000);

  require("./backgroundSync");
  await jest.advanceTimersByTimeAsync(0);
  const [[name, runTask]] = require("expo-task-manager").defineTask.mock.calls;
  return { ...fakes, health, keychain, name, runTask, session: require("@/state/session.store") };
}

test("the background task is registered for every 15 minutes, and sends the steps", async () => {
  const { name, runTask, server } = await wakeSignedIn();
  expect(require("expo-background-task").registerTaskAsync).toHaveBeenCalledWith(name, {
    minimumInterval: 15,
  });
  expect(await runTask()).toBe(1);
  expect(server.stored).toEqual(["ana 3000"]);
});

test("a locked keychain sends nothing, keeps the player signed in and loses nothing", async () => {
  const { runTask, server, keychain, session } = await wakeSignedIn({ keychainLocked: true });
  expect(await runTask()).toBe(2);
  expect(server.stored).toEqual([]);
  expect(session.useSession.getState().user.id).toBe("ana");
  keychain.getItemAsync.mockResolvedValue("ana");
  await runTask();
  expect(server.stored).toEqual(["ana 3000"]);
});

test("a change of account in mid-sync sends the rest of the queue under nobody", async () => {
  const { runTask, server, walk, signInAs, session } = await wakeSignedIn();
  walk(700, 1);
  server.beforeAnswer = () => session.endSession("expired").then(() => signInAs("ben"));
  await runTask();
  expect(server.stored).toEqual(["ana 700"]);
  expect(session.useSession.getState().user.id).toBe("ben");
});

test("syncs asked for during a sync share one more, which sees the newest steps", async () => {
  const { runTask, server, walk } = await wakeSignedIn();
  const later = [];
  server.beforeAnswer = async () => {
    server.beforeAnswer = async () => {};
    walk(80);
    later.push(runTask(), runTask(), runTask());
  };
  await runTask();
  expect(await Promise.all(later)).toEqual([1, 1, 1]);
  expect(server.stored).toEqual(["ana 3000", "ana 3080"]);
});

if (Platform.OS === "ios") {
  test("HealthKit's background delivery starts a sync", async () => {
    const { health, server } = await wakeSignedIn();
    health.data.onSteps();
    await jest.advanceTimersByTimeAsync(0);
    expect(server.stored).toEqual(["ana 3000"]);
  });
}
