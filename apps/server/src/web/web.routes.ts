import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { App, Context } from "../context";
import { PAGE_HEADERS } from "../http/headers";
import { notFound, Refusal } from "../http/refusal";
import { HIDDEN } from "../http/schemas";
import { appLinkRoutes } from "./appLinks.routes";

/** Expo puts a digest of a file's content in its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** The app's one page; null when the web app has not been built. */
export function readPage(webDir: string): string | null {
  const file = join(webDir, "index.html");
  return existsSync(file) ? readFileSync(file, "utf8") : null;
}

/** Serves the web app around the API. Call it before the API's routes are added, so that it sees them. */
export async function serveWebApp(app: App, context: Context, webDir: string): Promise<void> {
  const page = readPage(webDir);
  if (page) {
    await app.register(fastifyStatic, {
      root: webDir,
      wildcard: false,
      globIgnore: ["index.html", "metadata.json", "**/*.{br,gz}"],
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          "cache-control",
          HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "public, max-age=3600",
        ),
    });
  }

  function sendPage(reply: FastifyReply): FastifyReply {
    if (!page)
      throw new Refusal("NOT_FOUND", "The web app is not built. Run npm run build, then start again.");
    return reply
      .headers(PAGE_HEADERS)
      .header("cache-control", "no-cache")
      .type("text/html; charset=utf-8")
      .send(page);
  }

  app.get("/", HIDDEN, (_request, reply) => sendPage(reply));
  appLinkRoutes(app, context);

  const apiFolders = new Set<string>();
  app.addHook("onRoute", (route) => {
    apiFolders.add(folderOf(route.url));
  });
  app.setNotFoundHandler(async (request, reply) => {
    if (!asksForPage(request) || apiFolders.has(folderOf(request.url))) throw notFound("Page");
    return sendPage(reply);
  });
}

function asksForPage({ method, headers }: FastifyRequest): boolean {
  return (method === "GET" || method === "HEAD") && (headers.accept ?? "").includes("text/html");
}

function folderOf(url: string): string {
  return url.split(/[/?]/)[1] ?? "";
}
