import { join } from "node:path";

// This file is one folder below apps/server, as the bundle is, so these hold in a checkout and once installed.

export const WEB_DIR = join(import.meta.dirname, "../../mobile/dist");

/** Roads, places and coast for Journey. */
export const GEODATA_DIR = join(import.meta.dirname, "../data");
