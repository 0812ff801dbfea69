export type Selection =
  | { kind: "aircraft"; hex: string }
  | { kind: "incident"; incidentId: string }
  | { kind: "spacecraft"; noradId: number };
