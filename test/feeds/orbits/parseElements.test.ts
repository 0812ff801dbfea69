import { formatOmmCsv } from "../../../dev/fakes/orbits/celestrakProvider";
import { createStarlinkRecords } from "../../../dev/fakes/orbits/satellites";
import { parseElements } from "../../../src/feeds/orbits/parseElements";
import { TEST_START_AT } from "../../support/factories";
import { createOmmRecord } from "../../support/orbits";

const FIRST_RECORD = createOmmRecord({ noradId: 100123, name: "STARLINK-1" });
const SECOND_RECORD = createOmmRecord({ noradId: 44714, name: "STARLINK-2" });
const CSV_BODY = formatOmmCsv([FIRST_RECORD, SECOND_RECORD]);

it.each([
  ["CRLF line ends", CSV_BODY],
  ["LF line ends", CSV_BODY.replaceAll("\r\n", "\n")],
  ["no final line end", CSV_BODY.trimEnd()],
  ["a byte order mark", `\uFEFF${CSV_BODY}`],
  ["a quoted name", CSV_BODY.replace("STARLINK-1", '"STARLINK, 1"')],
])("edge case 14: reads six-digit ids from CSV with %s", async (_, body) => {
  const { records } = await parseElements("starlink", body);

  expect(records.map(({ noradId }) => noradId)).toEqual([100123, 44714]);
});

it.each([
  ["visual", JSON.stringify([{ ...FIRST_RECORD, MEAN_MOTION: null }, SECOND_RECORD])],
  ["starlink", formatOmmCsv([{ ...FIRST_RECORD, INCLINATION: "" }, SECOND_RECORD])],
])("skips and counts one malformed record of %s", async (group, body) => {
  await expect(parseElements(group, body)).resolves.toMatchObject({
    records: [{ noradId: 44714 }],
    skippedCount: 1,
  });
});

it.each([
  ["visual", "an empty body", ""],
  ["visual", "a text error", "No GP data found"],
  ["visual", "only invalid records", '[{"OBJECT_NAME":"X"}]'],
  ["starlink", "an empty body", ""],
  ["starlink", "a text error", 'Invalid query: "GROUP=starlink"'],
  ["starlink", "an HTML page", "<html>\n<body>Sign in</body>\n</html>"],
  ["starlink", "a truncated row", CSV_BODY.slice(0, -40)],
])("rejects %s with %s", async (group, _, body) => {
  await expect(parseElements(group, body)).rejects.toMatchObject({ kind: "invalid-body" });
});

it("reports progress after each batch of a large CSV body", async () => {
  const onProgress = jest.fn();

  await parseElements(
    "starlink",
    formatOmmCsv(createStarlinkRecords(TEST_START_AT, 600)),
    onProgress,
  );

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
