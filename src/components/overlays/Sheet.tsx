import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Row } from '../layout/Flex';

interface SheetProps {
  title: string;
  /** Keeps the height fixed, for content that changes as the user searches. */
  isTall?: boolean;
  onClose(): void;
  children: ReactNode;
}

export const InsideSheetContext = createContext(false);

const TALL_SNAP_POINTS = ['90%'];

/**
 * A bottom sheet, open while it is mounted.
 *
 * Its children render at the root, outside the screen's own contexts: pass route and form as props.
 */
export function Sheet({ title, isTall, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.xl}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
          handleIndicatorStyle={{ backgroundColor: colors.fieldBorder }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <Row style={styles.titleRow}>
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close sheet" color="muted" onPress={onClose} />
              </Row>
              <InsideSheetContext value>{children}</InsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const style = [props.style, { backgroundColor: useTheme().colors.scrim }];
  return (
    <BottomSheetBackdrop
      {...props}
      style={style}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.xs },
  titleRow: { marginBottom: -spacing.sm, marginRight: -spacing.md },
});
