import {
  SHEET_EXTENT,
  sheetFrame,
  toMapPoint,
  type LatLng,
  type MapSheet,
  type SheetId,
} from "@step-league/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Text } from "@/shared/components/ui/Text";
import { colors } from "@/shared/theme/tokens";
import { offsetOf, type Camera, type Offset, type Size } from "../../services/camera";
import { LABEL, withoutOverlaps, type Label } from "../../services/labels";
import { mapColors } from "../../tokens";
import type { MapProps } from "../../types/map";
import { MapPin, PIN_BOX } from "./MapPin";

/** Drawn past each edge of the view, so that a drag has something to uncover. */
const OVERSCAN = 200;

interface DrawingProps extends Pick<MapProps, "walked" | "ahead" | "pins"> {
  sheet: (MapSheet & SheetId) | undefined;
  size: Size;
  camera: Camera;
  live: SharedValue<Camera>;
}

/** The map as `camera` sees it. While the live camera is elsewhere, the picture slides and stretches to match. */
export function Drawing({ sheet, size, camera, live, walked, ahead, pins }: DrawingProps): ReactElement {
  const follow = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return {
      transform: [
        { translateX: (camera.x - x) * scale },
        { translateY: (camera.y - y) * scale },
        { scale: scale / camera.scale },
      ],
    };
  });
  const [width, height] = [size.width + 2 * OVERSCAN, size.height + 2 * OVERSCAN];
  const isDrawn = ({ x, y }: Offset): boolean => Math.abs(x) < width / 2 && Math.abs(y) < height / 2;
  const spotOf = (point: LatLng): Offset => offsetOf(camera, toMapPoint(point));
  const lineOf = (path: LatLng[]): string =>
    path
      .map(spotOf)
      .map(({ x, y }, index) => `${index ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join("");

  const frame = sheet ? sheetFrame(sheet) : { x: 0, y: 0, side: 1 };
  const corner = offsetOf(camera, frame);
  const unit = (frame.side * camera.scale) / SHEET_EXTENT;
  const placed = pins.map((pin) => ({ pin, ...spotOf(pin.at) })).filter(isDrawn);
  const labels = withoutOverlaps(
    [
      ...placed.flatMap(({ pin: { name, kind }, x, y }): Label[] =>
        name ? [{ name, x, y, strong: true, always: kind === "destination" }] : [],
      ),
      ...(sheet?.places ?? []).map(([name, x, y]) => ({
        name,
        x: corner.x + x * unit,
        y: corner.y + y * unit,
        strong: false,
      })),
    ].filter(isDrawn),
    // The backpacker stands above its point, and hides what is there too.
    placed.flatMap(({ pin, x, y }) =>
      (pin.kind === "backpacker" ? [0, 20, 40] : [0]).map((up) => ({ x, y: y - up })),
    ),
  );

  return (
    <Animated.View
      aria-hidden
      style={[
        { position: "absolute", left: -OVERSCAN, top: -OVERSCAN, width, height, pointerEvents: "none" },
        follow,
      ]}
    >
      <Svg width={width} height={height}>
        <G
          transform={`translate(${width / 2} ${height / 2})`}
          fill="none"
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {sheet && (
            <G transform={`translate(${corner.x} ${corner.y}) scale(${unit})`}>
              <Path d={sheet.land} fill={mapColors.land} fillRule="evenodd" />
              <Path d={sheet.otherRoads} stroke={mapColors.otherRoad} strokeWidth={1 / unit} />
              <Path d={sheet.mainRoads} stroke={mapColors.mainRoad} strokeWidth={1.2 / unit} />
            </G>
          )}
          {labels.map(
            ({ x, y, strong }, index) =>
              !strong && <Circle key={index} cx={x} cy={y} r={2} fill={mapColors.label} />,
          )}
          <Path d={lineOf(walked) + lineOf(ahead)} stroke={colors.page} strokeWidth={7} />
          <Path d={lineOf(ahead)} stroke={colors.accent} strokeWidth={4} />
          <Path d={lineOf(walked)} stroke={colors.brand} strokeWidth={4} />
        </G>
      </Svg>
      {labels.map(({ name, x, y, strong }) => (
        <View
          key={`${name} ${x} ${y}`}
          className="absolute items-center"
          style={{
            left: (width - LABEL.width) / 2 + x,
            top: height / 2 + y + (strong ? LABEL.below : 2),
            width: LABEL.width,
          }}
        >
          <Text
            variant="caption"
            weight={strong ? "bold" : "regular"}
            color={strong ? "ink" : "muted"}
            allowFontScaling={false}
            numberOfLines={1}
            className={strong ? "overflow-hidden rounded-sm bg-page/85 px-1" : ""}
          >
            {name}
          </Text>
        </View>
      ))}
      {placed.map(({ pin, x, y }, index) => (
        <View
          key={index}
          className="absolute"
          style={{ left: (width - PIN_BOX) / 2 + x, top: (height - PIN_BOX) / 2 + y }}
        >
          <MapPin pin={pin} />
        </View>
      ))}
    </Animated.View>
  );
}
