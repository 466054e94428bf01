import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { watchDevice } from "./watchDevice";

test("the connection is checked again on returning, and never by calling a third party", () => {
  const listen = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  watchDevice();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  const [, onChange] = listen.mock.lastCall;
  onChange("background");
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  onChange("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
