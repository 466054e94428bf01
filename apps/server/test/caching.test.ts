import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { batched } from "../src/lib/batched";
import { createVersionedCache } from "../src/lib/versionedCache";

test("calls made together share a run, and one made during a run waits for the next, even after a failure", async () => {
  const runs: { items: number[]; fail(error: Error): void; finish(result: string): void }[] = [];
  const call = batched(
    (items: number[]) => new Promise<string>((finish, fail) => runs.push({ items, finish, fail })),
  );
  const together = Promise.allSettled([call(1), call(2)]);
  await expect.poll(() => runs.length).toBe(1);
  const later = call(3);
  await nextTurn();
  await nextTurn();
  expect(runs.map((run) => run.items)).toEqual([[1, 2]]);

  runs[0]!.fail(new Error("down"));
  expect(await together).toMatchObject([{ status: "rejected" }, { status: "rejected" }]);
  await expect.poll(() => runs[1]?.items).toEqual([3]);
  runs[1]!.finish("second");
  expect(await later).toBe("second");
});

test("a value is built once for each version, is dropped past the size limit, and a failure is not kept", async () => {
  const cache = createVersionedCache<string>(10, (text) => text.length);
  const build = vi.fn(async () => "sixsix");
  await Promise.all([cache("a", "1", build), cache("a", "1", build)]);
  expect(build).toHaveBeenCalledTimes(1);
  await cache("a", "2", build);
  await cache("b", "1", build);
  await cache("b", "1", build);
  expect(build).toHaveBeenCalledTimes(3);
  await cache("a", "2", build);
  expect(build).toHaveBeenCalledTimes(4);

  await expect(cache("c", "1", () => Promise.reject(new Error("down")))).rejects.toThrow("down");
  expect(await cache("c", "1", build)).toBe("sixsix");
});
