import { mkdir, readFile, writeFile } from "node:fs/promises";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import subsetFont from "subset-font";
import { filesUnder } from "../lib/files";
import { APP_DIR, ROOT } from "../lib/tools";

const VENDOR = join(ROOT, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");

/** Writes the icon font and its glyph map with only the icons whose names the app's source quotes. */
export async function subsetIcons(outDir: string): Promise<void> {
  const all: Record<string, number> = JSON.parse(
    await readFile(join(VENDOR, "glyphmaps/Ionicons.json"), "utf8"),
  );
  const quoted = new Set(
    filesUnder(join(APP_DIR, "src")).flatMap(
      (file) => readFileSync(file, "utf8").match(/(?<=")[a-z-]+(?=")/g) ?? [],
    ),
  );
  const used = Object.entries(all).filter(([name]) => quoted.has(name));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

  await mkdir(outDir, { recursive: true });
  await writeFile(join(outDir, "Ionicons.json"), JSON.stringify(Object.fromEntries(used)));
  await writeFile(
    join(outDir, "Ionicons.ttf"),
    await subsetFont(await readFile(join(VENDOR, "Fonts/Ionicons.ttf")), characters),
  );
}
