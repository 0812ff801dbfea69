import Constants from "expo-constants";
import { z } from "zod";

// Expo serialises a null configuration value as `{}`, so each value is checked to be a string.
const optionalTextSchema = z.string().trim().min(1).optional().catch(undefined);

const extraSchema = z.object({
  mapboxToken: optionalTextSchema,
  userAgentContact: optionalTextSchema,
});

interface BuildConfig {
  version: string;
  mapboxToken: string | undefined;
  userAgent: string;
}

/** Returns the values that app.config.ts read from the environment at build time. */
export function getBuildConfig(): BuildConfig {
  const version = Constants.expoConfig?.version ?? "unknown";
  const { mapboxToken, userAgentContact } = extraSchema.parse(Constants.expoConfig?.extra ?? {});
  const product = `Skyvane/${version}`;
  return {
    version,
    mapboxToken,
    userAgent: userAgentContact ? `${product} (${userAgentContact})` : product,
  };
}
