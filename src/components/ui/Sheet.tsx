import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSheetHeight } from "../../hooks/useSheetHeight";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SHADOWS, SPACING } from "../../theme/layout";
import IconButton from "./IconButton";
import SheetHandle from "./SheetHandle";

// About one line of a title.
const SCROLLED_OFFSET = 28;

// The library takes the footer as a component type. A context keeps that type constant, so that
// the buttons are not remounted in the middle of a press.
const ActionsContext = createContext<ReactNode>(undefined);

interface SheetProps {
  /** Shown beside the close button. */
  header: ReactNode;
  /** Replaces `header` once the top of the content has scrolled away. */
  scrolledHeader?: ReactNode;
  /** Pinned to the bottom at every height. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet over the map that opens part of the way and drags to full height. */
export default function Sheet({
  header,
  scrolledHeader = header,
  actions,
  onClose,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const openHeight = useSheetHeight();
  const snapPoints = useMemo(() => [openHeight, "100%"], [openHeight]);
  const [isScrolled, setIsScrolled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <ActionsContext value={actions}>
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose
        topInset={insets.top + SPACING.sm}
        onClose={onClose}
        backgroundStyle={[
          styles.background,
          { backgroundColor: theme.background, borderColor: theme.border },
        ]}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        footerComponent={actions ? ActionBar : undefined}
      >
        <View style={[styles.header, isScrolled && { borderColor: theme.border }]}>
          <View style={styles.headerContent}>{isScrolled ? scrolledHeader : header}</View>
          <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
        </View>
        <BottomSheetScrollView
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)
          }
          enableFooterMarginAdjustment={Boolean(actions)}
        >
          <View style={styles.content}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ActionsContext>
  );
}

/** The library's own background is an accessibility element that does nothing. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

function ActionBar(footerProps: BottomSheetFooterProps): ReactElement {
  const theme = useTheme();
  const actions = useContext(ActionsContext);
  return (
    <BottomSheetFooter {...footerProps}>
      <View
        style={[styles.actions, { backgroundColor: theme.background, borderColor: theme.border }]}
      >
        {actions}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.floating,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderColor: "transparent",
  },
  headerContent: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  actions: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
