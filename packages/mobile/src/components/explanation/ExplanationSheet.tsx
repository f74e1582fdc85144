import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { RoadStretch } from '../../domain/routes/segmentGroups';
import type { Comparison } from '../../hooks/planning/useComparison';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { Sheet } from '../ui/Sheet';
import { ExplanationHeader } from './ExplanationHeader';
import { GuessingNotice } from './GuessingNotice';
import { LimitsSection } from './LimitsSection';
import { NarrowestPoint } from './NarrowestPoint';
import { RoadDataSection } from './RoadDataSection';
import { RoadRow } from './RoadRow';
import { ScoreStrip } from './ScoreStrip';
import { TightSections } from './TightSections';
import { VerdictText } from './VerdictText';
import { WorstRoads } from './WorstRoads';

const LOWERED_INDEX = 0;
const RAISED_INDEX = 1;
const LOWERED_SCREEN_SHARE = 0.32;
/** The strip of map between the status bar and the raised sheet. */
const MAP_STRIP_HEIGHT = 58;

interface ExplanationSheetProps {
  comparison: Comparison;
  onShowStretch: (stretch: RoadStretch) => void;
  /** Reports the lowered height, the only one at which the map is in use. */
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

// Memoised because its screen renders on every location fix.
export const ExplanationSheet = memo(function ExplanationSheet({
  comparison: {
    trip: { plan },
    options,
    selected,
    focus,
  },
  onShowStretch,
  onHeightChange,
  onClose,
}: ExplanationSheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const snapPoints = useMemo(
    () => [
      Math.round(height * LOWERED_SCREEN_SHARE),
      height - top - MAP_STRIP_HEIGHT,
    ],
    [height, top]
  );
  useEffect(
    () => onHeightChange(snapPoints[LOWERED_INDEX]),
    [onHeightChange, snapPoints]
  );
  useBackHandler(onClose);

  function showStretch(stretch: RoadStretch): void {
    sheetRef.current?.snapToIndex(LOWERED_INDEX);
    onShowStretch(stretch);
  }

  const { route } = selected;
  const { score } = route;
  const guessingNotice = (
    <GuessingNotice score={score} isScorerAvailable={plan.isScorerAvailable} />
  );
  return (
    <Sheet
      ref={sheetRef}
      index={RAISED_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={onClose}
    >
      <ExplanationHeader option={selected} onClose={onClose} />
      {typeof focus === 'object' && (
        <View style={styles.highlightedRoad}>
          <RoadRow accessible aria-live="polite" segment={focus.worstSegment} />
        </View>
      )}
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <VerdictText option={selected} options={options} />
        {score.confidence === 'low' && guessingNotice}
        {score.excluded && <LimitsSection plan={plan} score={score} />}
        <ScoreStrip route={route} />
        <NarrowestPoint segments={score.segments} />
        <WorstRoads segments={score.segments} onShowStretch={showStretch} />
        <TightSections route={route} onShowStretch={showStretch} />
        {!score.excluded && <LimitsSection plan={plan} score={score} />}
        <RoadDataSection score={score} />
        {score.confidence === 'high' && guessingNotice}
      </BottomSheetScrollView>
    </Sheet>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  highlightedRoad: { backgroundColor: colors.primaryTint },
  content: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
