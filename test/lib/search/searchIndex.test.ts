import { createIndexer } from "../../../src/lib/search/searchIndex";
import { listSpacecraftResults } from "../../../src/lib/search/searchResults";

function createCatalog(count) {
  return Array.from({ length: count }, (_item, noradId) => ({ noradId, name: `SAT ${noradId}` }));
}

it("indexes every record in order across batches", async () => {
  const catalog = createCatalog(601);

  const index = await createIndexer(listSpacecraftResults)(catalog);

  expect(index.map(({ result }) => result.spacecraft)).toEqual(catalog);
});

it("reuses the index of an unchanged array", async () => {
  const indexCatalog = createIndexer(listSpacecraftResults);
  const catalog = createCatalog(2);
  const firstIndex = await indexCatalog(catalog);

  expect(await indexCatalog(catalog)).toBe(firstIndex);
});

it("lets a timer run before a large index is complete", async () => {
  const events = [];

  const indexing = createIndexer(listSpacecraftResults)(createCatalog(1_000));
  setTimeout(() => events.push("timer"), 0);
  await indexing;
  events.push("indexed");

  expect(events).toEqual(["timer", "indexed"]);
});
