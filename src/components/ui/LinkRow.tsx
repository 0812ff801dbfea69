import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { useTheme } from "../../hooks/useTheme";
import Row, { type RowProps } from "./Row";
import Touchable from "./Touchable";

interface LinkRowProps extends RowProps {
  onPress: () => void;
  trailingIcon?: LucideIcon;
}

export default function LinkRow({
  onPress,
  trailingIcon: TrailingIcon = ChevronRight,
  children,
  ...rowProps
}: LinkRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      accessibilityLabel={[rowProps.title, rowProps.subtitle].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <Row {...rowProps}>
        {children}
        <TrailingIcon color={theme.mutedForeground} size={18} />
      </Row>
    </Touchable>
  );
}
