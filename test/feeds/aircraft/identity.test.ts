import { OPERATOR_BY_PREFIX, TYPE_BY_DESIGNATOR } from "../../../src/feeds/aircraft/identity";
import {
  AIRLINE_ROWS,
  MILITARY_OPERATOR_ROWS,
} from "../../../src/feeds/aircraft/tables/airlinePrefixes";
import { TYPE_ROWS_BY_SILHOUETTE } from "../../../src/feeds/aircraft/tables/typeDesignators";

it("gives every operator a three-letter prefix and a name", () => {
  const entries = [...OPERATOR_BY_PREFIX];

  expect(entries.filter(([prefix, name]) => !/^[A-Z]{3}$/.test(prefix) || !name)).toEqual([]);
});

it("lists no prefix twice", () => {
  const entries = (AIRLINE_ROWS + MILITARY_OPERATOR_ROWS).trim().split(/[|\n]/);

  expect(entries).toHaveLength(OPERATOR_BY_PREFIX.size);
});

it("gives every type a designator of two to four characters and a model", () => {
  const entries = [...TYPE_BY_DESIGNATOR];

  expect(entries.filter(([code, { model }]) => !/^[A-Z0-9]{2,4}$/.test(code) || !model)).toEqual(
    [],
  );
});

it("lists no designator twice", () => {
  const separators = Object.values(TYPE_ROWS_BY_SILHOUETTE).join("").match(/\|/g);

  expect(separators).toHaveLength(TYPE_BY_DESIGNATOR.size);
});
