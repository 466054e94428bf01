import { expect, test } from "vitest";
import { ok } from "./harness";
import { boardOf, buy, create, lobbyOf, signInAll, signInCrowd, SPRINT, startedWith } from "./leagues";
import { refusal, serverForTest } from "./support";

test("a free Sprint gets a code, a cap of 20, a seat for its host and rising goals", async () => {
  const ana = await (await serverForTest()).signIn("Ana");
  const league = await create(ana);
  expect(league).toMatchObject({
    state: "lobby",
    playerCap: 20,
    passesPerPlayer: 1,
    isPro: false,
    hostId: ana.user.id,
  });
  expect(league.code).toMatch(/^[A-HJ-NP-Z]{6}$/);
  expect((await ok(ana.get(`/leagues/${league.id}/days`))).days[2]).toMatchObject({
    goal: 6000,
    date: "2027-02-03",
  });
  expect(await boardOf(ana, league)).toMatchObject({
    day: { dayIndex: 1 },
    openDays: [],
    units: [
      { name: "Ana", size: 1, outlook: null, members: [{ source: null, passesLeft: 1, syncedAt: null }] },
    ],
  });
  expect(await create(ana, { durationDays: "10", startGoal: "5,000", dailyIncrement: 0 })).toMatchObject({
    startGoal: 5000,
  });
});

test("bad settings are refused by field, and create nothing", async () => {
  const ana = await (await serverForTest()).signIn("Ana");
  const custom = { preset: undefined, durationDays: 7, startGoal: 5000, dailyIncrement: 0 };
  for (const [field, change] of [
    ["name", { name: "  " }],
    ["mode", { mode: "trio" }],
    ["startDate", { startDate: "2027-01-31" }],
    ["startDate", { startDate: "2027-02-30" }],
    ["timezone", { timezone: "Nowhere" }],
    ["preset", { preset: undefined }],
    ["preset", { durationDays: 9 }],
    ["durationDays", { ...custom, durationDays: 31 }],
    ["startGoal", { ...custom, startGoal: 999 }],
    ["playerCap", { mode: "duo", playerCap: 3 }],
  ] as const) {
    expect(await ana.post("/leagues", { ...SPRINT, ...change })).toMatchObject(
      refusal(400, "INVALID_INPUT", { field }),
    );
  }
  for (const change of [{ mode: "team" }, { playerCap: 21 }, { passesPerPlayer: 2 }]) {
    expect(await ana.post("/leagues", { ...SPRINT, ...change })).toMatchObject(refusal(402, "PRO_REQUIRED"));
  }
  expect(await ana.post("/leagues")).toMatchObject(refusal(400, "INVALID_INPUT", { field: "body" }));
  expect((await ok(ana.get("/leagues"))).leagues).toEqual([]);
});

test("an optional field sent as null is unset, and a required one is still asked for", async () => {
  const [ana, ben] = await signInAll(await serverForTest(), "Ana", "Ben");
  const unset = { startGoal: null, playerCap: null, passesPerPlayer: null, hostPlays: null, unitName: null };
  const league = await create(ana, { mode: "duo", ...unset });
  expect(league).toMatchObject({ startGoal: 5000, playerCap: 20, passesPerPlayer: 1 });
  await ok(ben.post("/leagues/join", { code: league.code, unitId: null, unitName: "Owls" }));
  expect((await boardOf(ana, league)).units.map((unit) => unit.name)).toEqual(["Duo 1", "Owls"]);
  const receipt = { store: "local", sku: "league_pro", transactionId: "1", leagueId: null };
  expect((await ok(ben.post("/purchases", receipt))).leagueProCredits).toBe(1);
  expect(await ana.post("/leagues", { ...SPRINT, name: null })).toMatchObject(
    refusal(400, "INVALID_INPUT", { field: "name" }),
  );
});

test("a retried create makes one league and spends one credit", async () => {
  const ana = await (await serverForTest()).signIn("Ana");
  await buy(ana, "league_pro");
  await buy(ana, "league_pro");
  const send = (name: string) =>
    ana.post("/leagues", { ...SPRINT, name, mode: "team" }, { "idempotency-key": "k" });
  const [first, ...retries] = await Promise.all([1, 2, 3].map(() => ok(send("Office"))));
  expect(retries).toEqual([first, first]);
  expect(first).toMatchObject({ isPro: true, playerCap: 100, passesPerPlayer: 3 });
  expect(await send("Another")).toMatchObject(refusal(400, "INVALID_INPUT", { field: "Idempotency-Key" }));
  expect((await ok(ana.get("/entitlements"))).leagueProCredits).toBe(1);
  expect((await ok(ana.get("/leagues"))).leagues).toHaveLength(1);
});

test("an Idempotency-Key belongs to one account and one path", async () => {
  const [ana, ben] = await signInAll(await serverForTest(), "Ana", "Ben");
  const key = { "idempotency-key": "1" };
  const [hers, his] = [
    await ok(ana.post("/leagues", SPRINT, key)),
    await ok(ben.post("/leagues", SPRINT, key)),
  ];
  expect([hers.hostId, his.hostId]).toEqual([ana.user.id, ben.user.id]);

  const [first, second] = [await lobbyOf([ana, ben]), await lobbyOf([ana, ben])];
  const start = (id: string) => ana.post(`/leagues/${id}/start`, undefined, { "idempotency-key": "2" });
  await ok(start(first.id));
  expect(await start(second.id)).toMatchObject(refusal(400, "INVALID_INPUT", { field: "Idempotency-Key" }));
});

test("a start date is past by the league's own calendar", async () => {
  const ana = await (await serverForTest({ now: "2027-02-01T11:00:00Z" })).signIn("Ana");
  expect(await ana.post("/leagues", { ...SPRINT, timezone: "Pacific/Auckland" })).toMatchObject(
    refusal(400, "INVALID_INPUT", { field: "startDate" }),
  );
});

test("an invitation shows a player as the live page does", async () => {
  const [ana, ben] = await signInAll(await serverForTest(), "Ana", "Ben");
  const { code } = await create(ana);
  await ok(ana.patch("/me", { anonymousOnLive: true }));
  const invite = await ok(ben.get(`/invites/${code}`));
  expect(invite.units).toMatchObject([{ name: "Player 1" }]);
  expect(JSON.stringify(invite)).not.toContain(ana.user.id);
});

test("Join and its preview answer in order: not found, already a member, started, full", async () => {
  const server = await serverForTest();
  const [ana, ben, cy] = await signInAll(server, "Ana", "Ben", "Cy");
  const { id, code } = await create(ana, { playerCap: 2 });
  const expectRefused = async (typed: string, expected: object) => {
    expect(await cy.post("/leagues/join", { code: typed })).toMatchObject(expected);
    expect(await cy.get(`/invites/${typed}`)).toMatchObject(expected);
  };
  await expectRefused("ZZZZZZ", refusal(404, "CODE_NOT_FOUND", { message: "Code not found" }));
  await expectRefused("nonsense", refusal(404, "CODE_NOT_FOUND"));

  expect(await ok(ben.get(`/invites/${code}`))).toMatchObject({ alreadyMember: false, playerCount: 1 });
  const joined = await ok(
    ben.post("/leagues/join", { code: ` ${code.slice(0, 3).toLowerCase()}-${code.slice(3)} ` }),
  );
  await expectRefused(code, refusal(409, "LEAGUE_FULL", { message: "League full" }));
  await ok(ana.post(`/leagues/${id}/start`));
  await expectRefused(code, refusal(409, "LEAGUE_ALREADY_STARTED", { message: "League already started" }));

  const again = await ok(ben.post("/leagues/join", { code: `https://steps.example/join/${code}` }));
  expect(again).toMatchObject({ membershipId: joined.membershipId, unitId: joined.unitId });
  expect((await ok(ben.get(`/invites/${code}`))).alreadyMember).toBe(true);
});

test("the last seat, in a league and in a duo, goes to exactly one of those who race for it", async () => {
  const server = await serverForTest();
  const [host, ...racers] = await signInCrowd(server, 9);
  const solo = await create(host!, { playerCap: 2 });
  const duo = await create(host!, { mode: "duo" });
  const unitId = (await boardOf(host!, duo)).units[0]!.id;
  for (const [league, body, loss] of [
    [solo, {}, "LEAGUE_FULL"],
    [duo, { unitId }, "UNIT_FULL"],
  ] as const) {
    const answers = await Promise.all(
      racers.map((racer) => racer.post("/leagues/join", { code: league.code, ...body })),
    );
    expect(answers.map((answer) => answer.body.code ?? "won").sort()).toEqual([
      ...Array(7).fill(loss),
      "won",
    ]);
    expect((await boardOf(host!, league)).units.flatMap((unit) => unit.members)).toHaveLength(2);
  }
});

test("whoever races Start is either in with their passes or refused", async () => {
  const server = await serverForTest();
  const [host, second, ...racers] = await signInCrowd(server, 10);
  const league = await lobbyOf([host!, second!]);
  const joins = racers.map((racer) => racer.post("/leagues/join", { code: league.code }));
  await ok(host!.post(`/leagues/${league.id}/start`));
  const joined = (await Promise.all(joins)).filter((answer) => answer.body.code !== "LEAGUE_ALREADY_STARTED");
  const passes = (await boardOf(host!, league)).units.map((unit) => unit.members[0]!.passesLeft);
  expect(passes).toEqual(Array(2 + joined.length).fill(1));
});

test("a duo league needs a unit of its own, picked or newly named", async () => {
  const server = await serverForTest();
  const [ana, ben] = await signInAll(server, "Ana", "Ben");
  const { code } = await create(ana, { mode: "duo", unitName: "Hares" });
  const foreignUnit = (await boardOf(ana, await create(ana, { mode: "duo" }))).units[0]!;
  expect(foreignUnit.name).toBe("Duo 1");
  const join = (choice: object) => ben.post("/leagues/join", { code, ...choice });
  expect(await join({})).toMatchObject(refusal(400, "INVALID_INPUT", { field: "unitId" }));
  expect(await join({ unitId: foreignUnit.id })).toMatchObject(refusal(404, "NOT_FOUND"));
  expect(await join({ unitName: "hares" })).toMatchObject(refusal(409, "UNIT_NAME_TAKEN"));
  await ok(join({ unitName: "Tortoises" }));
  expect((await ok(ana.get(`/invites/${code}`))).units).toMatchObject([
    { name: "Hares", size: 1 },
    { name: "Tortoises", size: 1 },
  ]);
});

test("leaving a lobby frees the seat, and a player with no name yet goes by a number", async () => {
  const server = await serverForTest();
  const [ana, ben] = await signInAll(server, "Ana", "Ben");
  const league = await lobbyOf([ana, ben], { playerCap: 2 });
  await ok(ben.post(`/leagues/${league.id}/leave`));
  const email = "new@example.com";
  await ok(server.guest.post("/auth/code", { email }));
  const { token } = await ok(server.guest.post("/auth/verify", { email, code: server.codeFor(email) }));
  await ok(server.guest.post("/leagues/join", { code: league.code }, { authorization: `Bearer ${token}` }));
  expect((await boardOf(ana, league)).units.map((unit) => unit.name)).toEqual(["Ana", "Player 3"]);
});

test("the schedule shows when a far-eastern league cuts a western day short", async () => {
  const ana = await (await serverForTest()).signIn("Ana");
  const schedule = (startDate: string, viewerZone: string) =>
    ana.get(
      `/schedule?timezone=Asia/Singapore&durationDays=7&startDate=${startDate}&viewerZone=${viewerZone}`,
    );
  expect(await ok(schedule("2027-02-08", "America/New_York"))).toEqual({
    today: "2027-02-01",
    firstClosesAt: "2027-02-09T04:00:00.000Z",
    earlyClosesAt: "2027-02-09T04:00:00.000Z",
  });
  expect((await ok(schedule("2027-02-08", "Asia/Tokyo"))).earlyClosesAt).toBeNull();
  expect(await schedule("9999-12-31", "UTC")).toMatchObject(refusal(400, "INVALID_INPUT"));
});

test("one account has at most 100 unfinished leagues", async () => {
  const server = await serverForTest();
  const [ana, ben] = await signInAll(server, "Ana", "Ben");
  const other = await create(ben);
  await startedWith([ana, ben]);
  const answers = await Promise.all(Array.from({ length: 100 }, () => ana.post("/leagues", SPRINT)));
  expect(answers.filter((answer) => answer.status !== 200)).toMatchObject([refusal(409, "LIMIT_REACHED")]);
  expect(await ana.post("/leagues/join", { code: other.code })).toMatchObject(refusal(409, "LIMIT_REACHED"));

  server.clock.set("2027-02-10T00:00:00Z");
  await server.tick();
  await ok(ana.post("/leagues/join", { code: other.code }));
});
