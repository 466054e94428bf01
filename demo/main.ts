import { setInterval } from "node:timers/promises";
import { startDemo } from "./demo";

const STEPS_EVERY_MS = 2000;

console.log("Playing a fortnight with 100 simulated walkers...");
let ready = false;
const demo = await startDemo({
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  env: { PORT: process.env.PORT ?? "3000" },
  mailer: {
    async sendCode(email, code) {
      if (ready) console.log(`Sign-in code for ${email}: ${code}`);
    },
  },
});
ready = true;

const { url } = demo.server;
console.log("\nSample data, gone when you stop. Watch without signing in:");
for (const [kind, { name, code }] of Object.entries(demo.leagues)) {
  console.log(`  ${url}/watch/${code}  ${name} (${kind})`);
}
console.log(`\nOr sign in at ${url}. The code will be printed here.`);
console.log(`  as a player: ${demo.player.user.email}`);
console.log(`  as the host: ${demo.host.user.email}\n`);

for await (const walkOn of setInterval(STEPS_EVERY_MS, demo.walkOn)) await walkOn();
