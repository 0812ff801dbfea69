/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type PermissionStatus = "granted" | "denied" | "undetermined";
