import type { StepUpload } from "@step-league/core";
import { ok, type TestServer, type TestUser } from "../apps/server/test/harness";
import { drawPortrait } from "./portrait";
import { pick, type Random } from "./random";

export interface Walker extends TestUser {
  /** Steps on an ordinary day. */
  habit: number;
  device: Pick<StepUpload, "source" | "sourceName">;
}

// Sample names: nobody here is a real person.
const GIVEN =
  "Ana Ben Chloé Dev Elif Femi Grace Hugo Inès Jonas Kofi Lena Mateo Noor Oskar Priya Quinn Rosa Sam Tariq Uma Viktor Wren Yara Zoë".split(
    " ",
  );
const FAMILY = "Silva Okafor Martin Patel Yılmaz Novak Kim Larsen Haddad García Walsh".split(" ");
const UNUSUAL: Record<number, string> = {
  17: "山田 花子",
  31: "Maximiliana Featherstonehaugh",
  44: "Олена Коваль",
  58: "ليلى منصور",
  73: "Jo 🥾",
};
const DEVICES: Walker["device"][] = [
  { source: "phone", sourceName: "iPhone" },
  { source: "phone", sourceName: "Samsung Health" },
  { source: "phone", sourceName: "iPhone" },
  { source: "watch", sourceName: "Apple Watch" },
  { source: "watch", sourceName: "Apple Watch" },
  { source: "other", sourceName: "Garmin Connect" },
];

export async function signInWalker(
  server: TestServer,
  random: Random,
  index: number,
  timezone: string,
): Promise<Walker> {
  const name = UNUSUAL[index] ?? `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`;
  const user = await server.signIn(name);
  if (random() < 0.7) await ok(user.put("/me/photo", { image: await drawPortrait(random) }));
  return {
    ...user,
    user: await ok(user.patch("/me", { timezone, healthLinked: true })),
    habit: 3600 + 9000 * random(),
    device: pick(random, DEVICES),
  };
}

export function stepsInADay(walker: Walker, random: Random): number {
  const stayedIn = random() < 0.05;
  return walker.habit * (stayedIn ? 0.3 : 0.75 + 0.5 * random());
}

export async function upload(walker: Walker, date: string, steps: number): Promise<void> {
  await ok(walker.put("/steps", { date, steps: Math.round(steps), ...walker.device }));
}
