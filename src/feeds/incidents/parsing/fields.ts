import { z } from "zod";

import { collapseWhitespace } from "../../../lib/text";
import { normalizeParagraphs } from "./text";

// An optional field of the wrong type reads as absent, so that it cannot hide a warning.
const anyValueSchema = z.unknown().optional();

/** Returns a string or number, or the first item of an array, as one line; otherwise "". */
export function readText(value: unknown): string {
  if (Array.isArray(value)) return readText(value[0]);
  if (typeof value === "number") return String(value);
  return typeof value === "string" ? collapseWhitespace(value) : "";
}

/** Returns a finite number or a numeric string as a number. */
export function readNumber(value: unknown): number | undefined {
  if (Array.isArray(value)) return readNumber(value[0]);
  const number = typeof value === "string" && value.trim() !== "" ? Number(value) : value;
  return typeof number === "number" && Number.isFinite(number) ? number : undefined;
}

export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readObject(value: unknown): Record<string, unknown> {
  return typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};
}

/** Returns `url` if it is an `http` or `https` address. */
export function readWebUrl(url: string | undefined): string | undefined {
  return url !== undefined && /^https?:\/\/[^\s/]\S*$/i.test(url) ? url : undefined;
}

export const textSchema = anyValueSchema.transform(readText);
export const requiredTextSchema = textSchema.pipe(z.string().min(1));
export const numberSchema = anyValueSchema.transform(readNumber);
export const objectSchema = anyValueSchema.transform(readObject);
export const arraySchema = anyValueSchema.transform(readArray);
export const textListSchema = arraySchema.transform((items) => items.map(readText).filter(Boolean));
/** Keeps line breaks and markup. */
export const rawTextSchema = anyValueSchema.transform((value) => {
  const text: unknown = Array.isArray(value) ? value[0] : value;
  return typeof text === "string" ? text : "";
});
export const paragraphsSchema = rawTextSchema.transform(normalizeParagraphs);

export const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

export function createFeatureSchema<T>(
  propertiesSchema: z.ZodType<T>,
): z.ZodType<{ id: string; geometry: Record<string, unknown>; properties: T }> {
  return z.object({ id: textSchema, geometry: objectSchema, properties: propertiesSchema });
}

export type MatchRules<T> = readonly (readonly [pattern: RegExp, value: T])[];

/** Returns the value of the first rule whose pattern matches `text`. */
export function findMatch<T>(text: string, rules: MatchRules<T>): T | undefined {
  return rules.find((rule) => rule[0].test(text))?.[1];
}

/** Returns "12.3 km" for `value` 12.34 and `unit` " km", or undefined without a value. */
export function formatDecimal(value: number | undefined, unit = ""): string | undefined {
  return value === undefined ? undefined : `${value.toFixed(1)}${unit}`;
}
