import type { ReactElement } from "react";
import type { SizedMapProps } from "../../types/map";
import { OwnMap } from "./OwnMap";

export function MapView(props: SizedMapProps): ReactElement {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) return <OwnMap {...props} />;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing Mapbox starts its native module.
  const { MapboxMap } = require("./MapboxMap") as typeof import("./MapboxMap");
  return <MapboxMap token={token} {...props} />;
}
