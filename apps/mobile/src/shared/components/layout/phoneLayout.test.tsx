import { router } from "expo-router";
import { act, fireEvent, render, renderRouter, screen } from "expo-router/testing-library";
import { useState } from "react";
import { DeviceEventEmitter, Modal, Platform, Text, View } from "react-native";
import { toast, ToastHost } from "../feedback/toast";
import { AboveKeyboard } from "./AboveKeyboard";
import { Sheet } from "./Sheet";

const openSheets = () => screen.UNSAFE_queryAllByType(Modal).map((modal) => modal.props["aria-label"]);
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

function TwoSheets() {
  const [title, setTitle] = useState("First");
  return (
    <>
      <ToastHost />
      <Sheet key={title} visible={title !== ""} title={title} onClose={() => setTitle("")}>
        <Text onPress={() => setTitle("Second")}>Next</Text>
      </Sheet>
    </>
  );
}

describe("a sheet", () => {
  beforeEach(async () => {
    renderRouter({ index: TwoSheets, other: () => null });
    await wait(100);
    expect(openSheets()).toEqual(["First"]);
  });

  test("opens only after the one before it has gone", async () => {
    fireEvent.press(screen.getByText("Next"));
    expect(openSheets()).toEqual([]);
    await wait(100);
    expect(openSheets()).toEqual(["Second"]);
  });

  test("gives way while another screen is in front", async () => {
    act(() => router.push("/other"));
    expect(openSheets()).toEqual([]);
    act(() => router.back());
    await wait(100);
    expect(openSheets()).toEqual(["First"]);
  });

  test("leaves its toast behind when it closes, unless that has run its time", async () => {
    act(() => toast.error("You have a meeting then."));
    fireEvent.press(screen.getByText("Next"));
    expect(screen.getByText("You have a meeting then.")).toBeTruthy();

    await wait(5000);
    fireEvent.press(screen.getByRole("button", { name: "Close" }));
    expect(screen.queryByText("You have a meeting then.")).toBeNull();
  });
});

test("a screen makes room for the keyboard, and takes it all back", async () => {
  render(<AboveKeyboard>{null}</AboveKeyboard>);
  const frame = () => screen.UNSAFE_getByType(View);
  const room = () => Object.assign({}, ...[frame().props.style].flat()).paddingBottom;
  const keyboard = (event: string, screenY: number) =>
    act(async () => {
      const when = Platform.OS === "ios" ? "Will" : "Did";
      DeviceEventEmitter.emit(`keyboard${when}${event}`, { endCoordinates: { screenY } });
    });
  await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }));

  for (let time = 0; time < 2; time++) {
    await keyboard("Show", 500);
    expect(room()).toBe(300);
    // Android gives the height between its status bar and its navigation bar.
    await keyboard("Hide", 728);
    expect(room()).toBe(0);
  }
});
