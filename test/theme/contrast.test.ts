import {
  DARK_COLORS,
  LIGHT_COLORS,
  OVERLAY_COLORS,
  PALETTE,
  SEVERITY_COLORS,
} from "../../src/theme/colors";

const TEXT_TONES = ["foreground", "mutedForeground", "accent", "success", "caution", "danger"];
const SURFACES = ["background", "groupedBackground", "card", "muted"];
// The translucent overlay composited over a white map, its lightest case.
const LIGHTEST_OVERLAY = "#303035";

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(textColors, surfaceColors) {
  return textColors
    .flatMap((textColor) => surfaceColors.map((surfaceColor) => [textColor, surfaceColor]))
    .filter((pair) => getContrastRatio(...pair) < 4.5);
}

it.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("keeps a contrast of 4.5 for each tone on each %s surface", (themeName, colors) => {
  const textColors = TEXT_TONES.map((tone) => colors[tone]);
  const surfaceColors = SURFACES.map((surface) => colors[surface]);

  expect(listLowContrastPairs(textColors, surfaceColors)).toEqual([]);
});

it("keeps a contrast of 4.5 for each tone on a map overlay", () => {
  const textColors = TEXT_TONES.map((tone) => OVERLAY_COLORS[tone]);

  expect(listLowContrastPairs(textColors, [LIGHTEST_OVERLAY])).toEqual([]);
});

it("keeps a contrast of 4.5 for white on the accent gradient", () => {
  expect(listLowContrastPairs([PALETTE.white], PALETTE.accentGradient)).toEqual([]);
});

it.each(Object.entries(SEVERITY_COLORS))(
  "keeps a contrast of 4.5 on the %s badge",
  (severity, { fill, text }) => {
    expect(getContrastRatio(fill, text)).toBeGreaterThanOrEqual(4.5);
  },
);
