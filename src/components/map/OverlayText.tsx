import type { ComponentProps, ReactElement } from "react";

import { COMPACT_MAX_FONT_SCALE } from "../../theme/layout";
import Text from "../ui/Text";

/** One line of text over the map, which cannot scroll or grow without limit. */
export default function OverlayText(textProps: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      isTabular
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
