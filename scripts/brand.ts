// Redraws the app's icons, splash and link preview from apps/mobile/brand/pictures.tsx.
import { mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { build } from "esbuild";
import sharp from "sharp";
import { launchBrowser } from "../e2e/support/browser";
import { APP_DIR } from "./lib/tools";

const { outputFiles } = await build({
  entryPoints: [join(APP_DIR, "brand/pictures.tsx")],
  bundle: true,
  write: false,
  jsx: "automatic",
  tsconfigRaw: { compilerOptions: { baseUrl: APP_DIR, paths: { "@/*": ["./src/*"] } } },
  alias: { "react-native": "react-native-web" },
  resolveExtensions: [".web.js", ".tsx", ".ts", ".js"],
  define: { __DEV__: "false", global: "window" },
});

const browser = await launchBrowser();
const page = await browser.newPage();
await page.addScriptTag({ content: outputFiles[0]?.text });
await page.waitForSelector("[data-file]");
for (const picture of await page.locator("[data-file]").all()) {
  const file = join(APP_DIR, String(await picture.getAttribute("data-file")));
  const image = sharp(await picture.screenshot({ omitBackground: true }));
  await mkdir(dirname(file), { recursive: true });
  await (
    file.endsWith(".jpg") ? image.jpeg({ quality: 86, mozjpeg: true }) : image.png({ compressionLevel: 9 })
  ).toFile(file);
}
await browser.close();
