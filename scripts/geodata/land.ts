import type { LineColumns } from "../../apps/server/src/features/journey/atlas/files";
import { simplified, toColumns } from "./lines";
import { readShapes, type Sources } from "./sources";

const TOLERANCE_METERS = 120;
const GRID_UNITS = 10;

export async function buildLand(sources: Sources): Promise<LineColumns> {
  const land = await readShapes(sources, "physical/ne_10m_land");
  const lakes = await readShapes(sources, "physical/ne_10m_lakes");
  const rings = [...land, ...lakes]
    // Natural Earth puts a made-up island at 0°, 0°.
    .filter(({ attributes }) => attributes.featurecla !== "Null island")
    .flatMap(({ lines }) => lines.map((ring) => simplified(ring, TOLERANCE_METERS, GRID_UNITS)));
  return toColumns(rings.filter((ring) => ring.length > 3));
}
