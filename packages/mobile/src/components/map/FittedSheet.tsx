import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { sizes } from '../../theme/metrics';
import { Sheet } from '../ui/Sheet';

const UNMOUNTED_INDEX = -1;
const COLLAPSED_INDEX = 0;
const OPEN_INDEX = 1;

interface FittedSheetProps extends PropsWithChildren {
  /** The height of the content that stays visible when dragged down. */
  collapsedContentHeight: number;
  /** Stands in for the content's height until it is measured. */
  initialContentHeight: number;
  maxHeight: number;
  contentStyle: StyleProp<ViewStyle>;
  onHeightChange: (height: number) => void;
}

/** A sheet as high as its content, which scrolls beyond `maxHeight`. */
export function FittedSheet({
  collapsedContentHeight,
  initialContentHeight,
  maxHeight,
  contentStyle,
  onHeightChange,
  children,
}: FittedSheetProps): ReactNode {
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const [contentHeight, setContentHeight] = useState(0);
  const [index, setIndex] = useState(OPEN_INDEX);
  const snapPoints = useMemo(
    () =>
      [collapsedContentHeight, contentHeight || initialContentHeight].map(
        height =>
          Math.min(
            maxHeight,
            sizes.sheetHandleArea + Math.ceil(height) + paddingBottom
          )
      ),
    [
      collapsedContentHeight,
      contentHeight,
      initialContentHeight,
      maxHeight,
      paddingBottom,
    ]
  );
  const height = snapPoints[Math.max(COLLAPSED_INDEX, index)];
  useEffect(() => onHeightChange(height), [onHeightChange, height]);

  // A sheet that was left collapsed is open again when its screen returns.
  if (!isFocused && index === COLLAPSED_INDEX) {
    setIndex(UNMOUNTED_INDEX);
  } else if (isFocused && index === UNMOUNTED_INDEX) {
    setIndex(OPEN_INDEX);
  }
  if (index === UNMOUNTED_INDEX) {
    return null;
  }

  return (
    <Sheet
      index={OPEN_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={setIndex}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
        <View
          style={contentStyle}
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}
