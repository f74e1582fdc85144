import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { motion, radii, sizes } from '../../theme/metrics';

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
}

export function Sheet(props: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      // The library's defaults merge the content into one VoiceOver element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={motion.sheetSpring}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      topInset={insets.top}
      {...props}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.background, style]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  handleArea: {
    height: sizes.sheetHandleArea,
    alignItems: 'center',
    paddingTop: 7,
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
}));
