import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { useTheme } from "../../hooks/useTheme";
import type { UserAction } from "../../models/action";
import LinkRow from "../ui/LinkRow";
import Row from "../ui/Row";
import Text from "../ui/Text";

interface StatusRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Present when the user must act; the row is then a button. */
  remedy: UserAction | undefined;
}

export default function StatusRow({ remedy, ...rowProps }: StatusRowProps): ReactElement {
  const theme = useTheme();
  return remedy ? (
    <LinkRow
      {...rowProps}
      iconColor={theme.caution}
      subtitleTone="caution"
      onPress={remedy.onPress}
    >
      <Text variant="label" tone="accent">
        Fix
      </Text>
    </LinkRow>
  ) : (
    <Row {...rowProps}>
      <Check color={theme.success} size={18} />
    </Row>
  );
}
