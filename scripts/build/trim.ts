// Metro bundles every library whole. For the web, the heaviest are first cut down to what the app's
// source names, and metro.config.js serves these copies in their place.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import subsetFont from "subset-font";
import * as zod from "zod";
import { filesUnder } from "../lib/files";
import { APP_DIR, ROOT } from "../lib/tools";

const ICONS = join(ROOT, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");
const GESTURES = "react-native-gesture-handler";
const REANIMATED = "react-native-reanimated";
const LEFT_TO_METRO = [
  "react",
  "react-native",
  "react-native-web",
  "react-native-worklets",
  "@egjs/hammerjs",
];
/** The gesture library calls these itself. */
const FOR_GESTURES = ["default", "setGestureState", "useEvent", "useSharedValue"];

function findAll(source: string, pattern: RegExp): string[] {
  return [...new Set(source.match(pattern))];
}

function importedFrom(source: string, library: string): string[] {
  const lists = findAll(source, new RegExp(`(?<=import (\\w+, )?\\{)[^}]+(?=\\} from "${library}")`, "g"));
  return findAll(lists.join(","), /(?<=(^|,)\s*)(?!type )\w+/g);
}

async function trimIcons(source: string, outDir: string): Promise<void> {
  const all: Record<string, number> = JSON.parse(
    readFileSync(join(ICONS, "glyphmaps/Ionicons.json"), "utf8"),
  );
  const quoted = findAll(source, /(?<=")[a-z-]+(?=")/g);
  const used = Object.entries(all).filter(([name]) => quoted.includes(name));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  writeFileSync(join(outDir, "Ionicons.json"), JSON.stringify(Object.fromEntries(used)));
  writeFileSync(
    join(outDir, "Ionicons.ttf"),
    await subsetFont(readFileSync(join(ICONS, "Fonts/Ionicons.ttf")), characters),
  );
}

async function trimLibrary(library: string, entry: string, outDir: string): Promise<void> {
  const { outputFiles } = await build({
    stdin: { contents: entry, resolveDir: APP_DIR },
    bundle: true,
    write: false,
    minify: true,
    format: "cjs",
    jsx: "automatic",
    loader: { ".js": "jsx" },
    resolveExtensions: [".web.js", ".js"],
    define: { __DEV__: "false" },
    external: [...LEFT_TO_METRO, GESTURES, REANIMATED].filter((name) => name !== library),
  });
  // On the web a library's own worklets are plain functions, which Babel need not wrap.
  writeFileSync(join(outDir, `${library}.js`), String(outputFiles[0]?.text).replaceAll('"worklet";', ""));
}

export async function trimLibraries(outDir: string): Promise<void> {
  const source = [join(APP_DIR, "src"), join(ROOT, "packages/core/src")]
    .flatMap((dir) => filesUnder(dir, (name) => name.includes(".test.")))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const reexport = (library: string, more: string[] = []): string =>
    `export { ${[...new Set([...importedFrom(source, library), ...more])]} } from "${library}";`;
  const zodParts = findAll(source, /(?<=\bz\s*\.)\w+/g).filter((name) => name in zod);

  mkdirSync(outDir, { recursive: true });
  await Promise.all([
    trimIcons(source, outDir),
    trimLibrary(GESTURES, reexport(GESTURES), outDir),
    trimLibrary("react-native-svg", reexport("react-native-svg", ["default"]), outDir),
    trimLibrary(REANIMATED, reexport(REANIMATED, FOR_GESTURES), outDir),
    // Unless jitless, zod tries eval, which the page's CSP forbids and reports.
    trimLibrary(
      "zod",
      `import * as all from "zod"; all.config({ jitless: true });
      export const z = { ${zodParts.map((name) => `${name}: all.${name}`)} };`,
      outDir,
    ),
  ]);
}
