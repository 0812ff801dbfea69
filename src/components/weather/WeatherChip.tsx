import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Thermometer from "lucide-react-native/icons/thermometer";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OPEN_METEO_URL } from "../../feeds/weather/weatherSource";
import { useOpenWebPage } from "../../hooks/useOpenWebPage";
import { useNow, useSetting, useStore } from "../../hooks/useStore";
import { useWeather } from "../../hooks/useWeather";
import { MISSING_VALUE } from "../../lib/format/quantities";
import { formatAge } from "../../lib/format/times";
import { describeWeather, formatTemperature, formatWind } from "../../lib/format/weather";
import { getCondition } from "../../lib/weather/conditions";
import { isWeatherRefreshDue } from "../../lib/weather/validity";
import { MINUTE_MS } from "../../models/time";
import type { Weather } from "../../models/weather";
import { OVERLAY_COLORS } from "../../theme/colors";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/layout";
import OverlayText from "../map/OverlayText";
import OverlayCard from "../ui/OverlayCard";
import Touchable from "../ui/Touchable";
import { DAY_CONDITION_ICONS, NIGHT_CONDITION_ICONS } from "./conditionIcons";

const STATUS_LABELS = { loading: "Updating", offline: "Offline", failed: "Unavailable" } as const;

export default function WeatherChip(): ReactElement | null {
  const isLayerOn = useStore("settings", (state) => state.settings.layers.weather);
  const result = useWeather();
  if (!isLayerOn || result.status === "no-point") return null;
  if (result.status === "ready") return <CurrentWeather weather={result.weather} />;

  const label = STATUS_LABELS[result.status];
  return (
    <ChipFrame
      icon={result.status === "loading" ? Thermometer : CloudOff}
      caption={label}
      description={label}
    >
      <OverlayText variant="cardTitle">{MISSING_VALUE}</OverlayText>
    </ChipFrame>
  );
}

function CurrentWeather({ weather }: { weather: Weather }): ReactElement {
  const units = useSetting("units");
  const nowMs = useNow(MINUTE_MS);
  const condition = getCondition(weather.conditionCode);
  const icons = weather.isDay ? DAY_CONDITION_ICONS : NIGHT_CONDITION_ICONS;
  const age = isWeatherRefreshDue(weather, nowMs) ? formatAge(weather.fetchedAt, nowMs) : undefined;
  return (
    <ChipFrame
      icon={condition ? icons[condition.kind] : Thermometer}
      caption={age ?? condition?.label ?? MISSING_VALUE}
      description={[describeWeather(weather, units), age].filter(Boolean).join(", ")}
    >
      <OverlayText variant="cardTitle">{formatTemperature(weather.tempC, units)}</OverlayText>
      <View style={styles.wind}>
        {weather.windDirDeg !== undefined && <DownwindArrow windDirDeg={weather.windDirDeg} />}
        <OverlayText variant="label">{formatWind(weather, units)}</OverlayText>
      </View>
    </ChipFrame>
  );
}

/** Points where the wind is blowing on the map beneath it, which the user can rotate. */
function DownwindArrow({ windDirDeg }: { windDirDeg: number }): ReactElement {
  const mapBearingDeg = useStore("map", (state) => state.viewport?.bearingDeg ?? 0);
  // Unrotated, the arrow points down: downwind of a wind from the top of the screen.
  return (
    <View
      testID="wind-arrow"
      style={{ transform: [{ rotate: `${Math.round(windDirDeg - mapBearingDeg)}deg` }] }}
    >
      <ArrowDown color={OVERLAY_COLORS.accent} size={14} strokeWidth={2.75} />
    </View>
  );
}

interface ChipFrameProps {
  icon: LucideIcon;
  caption: string;
  /** The content in words, for a screen reader. */
  description: string;
  children: ReactNode;
}

/** The whole chip is the credit's link, since the credit alone is too small a target. */
function ChipFrame({ icon: Icon, caption, description, children }: ChipFrameProps): ReactElement {
  const openWebPage = useOpenWebPage();
  return (
    <OverlayCard style={styles.card}>
      <Touchable
        role="link"
        accessibilityLabel={`Weather: ${description}. Data by Open-Meteo`}
        onPress={() => openWebPage(OPEN_METEO_URL)}
        style={styles.content}
      >
        <Icon color={OVERLAY_COLORS.foreground} size={22} />
        <View style={styles.lines}>
          <View style={styles.values}>{children}</View>
          <View style={styles.captions}>
            <OverlayText variant="footnote" tone="mutedForeground">
              {caption}
            </OverlayText>
            <OverlayText variant="footnote" tone="mutedForeground" style={styles.credit}>
              Open-Meteo
            </OverlayText>
          </View>
        </View>
      </Touchable>
    </OverlayCard>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "flex-start", flexShrink: 1, maxWidth: "100%" },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  lines: { flexShrink: 1 },
  values: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  wind: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  captions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  credit: { textDecorationLine: "underline" },
});
