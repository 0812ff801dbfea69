import { z } from "zod";

import { MemoryStorage } from "../../dev/fakes/MemoryStorage";
import { createStoredValue } from "../../src/services/storedValue";

function createStoredCount(storedText) {
  const storage = new MemoryStorage();
  if (storedText !== undefined) storage.items.set("count", storedText);
  const storedCount = createStoredValue({ storage, key: "count", version: 1, schema: z.number() });
  return { storage, storedCount };
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

it("stores a value with its format version", async () => {
  const { storage, storedCount } = createStoredCount();
  await storedCount.read();

  await storedCount.write(7);

  expect(storage.items.get("count")).toBe('{"version":1,"data":7}');
});

it.each([
  ["truncated JSON", '{"version":1,"da'],
  ["another version", '{"version":2,"data":7}'],
  ["a value of the wrong type", '{"version":1,"data":"7"}'],
])("reads %s as undefined", async (description, storedText) => {
  const { storedCount } = createStoredCount(storedText);

  expect(await storedCount.read()).toBeUndefined();
});

it("keeps the stored value when a write precedes the first read", async () => {
  const { storedCount } = createStoredCount('{"version":1,"data":7}');

  await storedCount.write(0);

  expect(await storedCount.read()).toBe(7);
});

it("keeps the stored value when the only read failed", async () => {
  const { storage, storedCount } = createStoredCount('{"version":1,"data":7}');
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Database is locked"));
  await storedCount.read();

  await storedCount.write(0);

  expect(await storedCount.read()).toBe(7);
});

it("resolves a write with false on a full disk", async () => {
  const { storage, storedCount } = createStoredCount();
  await storedCount.read();
  storage.isFull = true;

  expect(await storedCount.write(7)).toBe(false);
});
