import { closesAt, dayOfDate, uploadableDates, type StepSample, type StepUpload } from "@step-league/core";
import type { Context } from "../../context";
import type { Write } from "../../http/act";
import { invalidInput, signInRequired } from "../../http/refusal";
import type { LeagueRow, SampleRow } from "../../db/tables";
import { batched } from "../../lib/batched";
import { keyBy } from "../../lib/collections";
import { iso } from "../../lib/time";
import { recordContributions } from "../closing/contributions";
import { isDue, settle } from "../closing/settle";
import { lockLeagueRows, markChanged } from "../leagues/leagues.queries";
import { loadHolds } from "../outage/heartbeat";
import { keepHigher, lockUsers, noteSync, unfinishedLeaguesOf, type Upload } from "./steps.queries";

type Prepare = (write: Write, leagues: LeagueRow[], uploads: Upload[]) => Promise<number>;

const keyOf = ({ userId, date }: Pick<Upload, "userId" | "date">): string => `${userId} ${date}`;

/** Uploads that arrive together share one transaction, and none is answered before it is durable. */
export function createUploader(
  context: Context,
): (userId: string, upload: StepUpload) => Promise<StepSample> {
  const storeAll = batched(async (uploads: Upload[]) => {
    try {
      return await store(context, uploads, settle);
    } catch {
      // A league that cannot close must not stop its players' uploads. The timer logs why it can't.
      return store(context, uploads, shieldOverdueDays);
    }
  });

  return async (userId, upload) => {
    const { oldest, newest } = uploadableDates(context.clock());
    if (upload.date > newest) throw invalidInput("date", "Date has not begun anywhere on earth yet.");
    if (upload.date < oldest) throw invalidInput("date", `Date is too old: the oldest allowed is ${oldest}.`);

    const own = { ...upload, userId };
    const sample = (await storeAll(own)).get(keyOf(own));
    if (!sample) throw signInRequired();
    const { date, steps, source, sourceName, syncedAt } = sample;
    return { userId, date, steps, source, sourceName, syncedAt: iso(syncedAt) };
  };
}

function store({ db, clock }: Context, uploads: Upload[], prepare: Prepare): Promise<Map<string, SampleRow>> {
  return db.transaction().execute(async (trx) => {
    const userIds = await lockUsers(trx, uploads);
    const leagues = await lockLeagueRows(trx, unfinishedLeaguesOf(trx, userIds));
    const now = await prepare({ trx, clock }, leagues, uploads);
    const stillUsers = new Set(userIds);
    const samples = await keepHigher(
      trx,
      highestOfEach(uploads.filter(({ userId }) => stillUsers.has(userId))),
      now,
    );
    await noteSync(trx, userIds, now);
    await markChanged(trx, leagues, "stepsVersion");
    return keyBy(samples, keyOf);
  });
}

/** In place of closing, fixes what the uploaders had at each deadline, so that late steps cannot count. */
const shieldOverdueDays: Prepare = async ({ trx, clock }, leagues, uploads) => {
  const now = clock();
  const holds = await loadHolds(trx);
  for (const league of leagues.filter((each) => each.state === "active" && isDue(each, now))) {
    for (const { userId, date } of uploads) {
      const dayIndex = dayOfDate(league, date);
      const unclosed = dayIndex > league.closedDays && dayIndex <= league.durationDays;
      if (unclosed && now >= closesAt(league, dayIndex, holds)) {
        await recordContributions(trx, [league.id], date, userId);
      }
    }
  }
  return now;
};

function highestOfEach(uploads: Upload[]): Upload[] {
  const highest = new Map<string, Upload>();
  for (const upload of uploads) {
    const key = keyOf(upload);
    if (upload.steps > (highest.get(key)?.steps ?? -1)) highest.set(key, upload);
  }
  return [...highest.values()];
}
