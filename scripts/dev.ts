// Runs the server and the app, and reloads each on change. With --phone both face the local network.
import { networkInterfaces } from "node:os";
import { APP_DIR, startTool } from "./lib/tools";

const forPhone = process.argv.includes("--phone");
const host = forPhone ? localNetworkAddress() : "127.0.0.1";
const apiUrl = `http://${host}:${process.env.PORT ?? 3000}`;

const running = [
  startTool("tsx", ["watch", "--clear-screen=false", "apps/server/src/cli.ts"], {
    env: { HOST: host, CORS: "localhost" },
    noInput: true,
  }),
  startTool("expo", ["start", ...(forPhone ? ["--dev-client", "--lan"] : ["--web"])], {
    cwd: APP_DIR,
    env: { EXPO_PUBLIC_API_URL: apiUrl, PORT: undefined },
  }),
];

function stopAll(): void {
  for (const child of running) child.kill();
}
for (const child of running) child.on("exit", stopAll);
process.on("SIGTERM", stopAll);

function localNetworkAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal)?.address;
  if (!address) throw new Error("This computer is on no network that a phone could share.");
  return address;
}
