import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrivalSummary } from '../components/guidance/ArrivalSummary';
import { AvoidRoadPicker } from '../components/guidance/AvoidRoadPicker';
import { BottomPanel } from '../components/guidance/BottomPanel';
import { DriveControls } from '../components/guidance/DriveControls';
import { DriveHeader } from '../components/guidance/DriveHeader';
import { EndTripDialog } from '../components/guidance/EndTripDialog';
import { GuidanceMap } from '../components/guidance/GuidanceMap';
import { MapActions } from '../components/guidance/MapActions';
import { ReportSheet } from '../components/sharing/ReportSheet';
import type { AvoidableRoad } from '../domain/guidance/avoidableRoads';
import { findSegment } from '../domain/guidance/guidanceRoute';
import { getAlongM } from '../domain/guidance/tracking';
import { useDriveSnapshot } from '../hooks/guidance/useDriveSnapshot';
import { useGuidanceCamera } from '../hooks/guidance/useGuidanceCamera';
import { useGuidanceController } from '../hooks/guidance/useGuidanceController';
import { useBackHandler } from '../hooks/useBackHandler';
import type { ScreenProps } from '../navigation/types';

type Overlay = 'avoid' | 'report' | 'confirmEnd';

export function GuidanceScreen({
  navigation,
  route,
}: ScreenProps<'Guidance'>): ReactElement {
  const controller = useGuidanceController(route.params);
  const drive = useDriveSnapshot(controller);
  const guidanceCamera = useGuidanceCamera(drive);
  const insets = useSafeAreaInsets();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [reportHeight, setReportHeight] = useState(0);
  const { guidance } = drive;

  const closeOverlay = () => setOverlay(null);
  const openReport = () => setOverlay('report');

  function endTrip(): void {
    controller.endTrip();
    navigation.popTo('Map');
  }

  useBackHandler(
    guidance.hasArrived ? endTrip : () => setOverlay('confirmEnd')
  );

  function avoidRoad(road: AvoidableRoad): void {
    closeOverlay();
    controller.avoidRoad(road);
  }

  function renderPanelContent(): ReactElement {
    if (guidance.hasArrived) {
      return (
        <ArrivalSummary drive={drive} onDone={endTrip} onReport={openReport} />
      );
    }
    return overlay === 'avoid' ? (
      <AvoidRoadPicker
        guidance={guidance}
        onSelect={avoidRoad}
        onClose={closeOverlay}
      />
    ) : (
      <DriveControls drive={drive} onReport={openReport} onEnd={endTrip} />
    );
  }

  return (
    <View style={styles.screen}>
      <GuidanceMap
        drive={drive}
        guidanceCamera={guidanceCamera}
        panelHeight={overlay === 'report' ? reportHeight : panelHeight}
      />
      <View style={[styles.controls, { paddingTop: insets.top }]}>
        <DriveHeader drive={drive} />
        <View style={styles.mapArea}>
          {overlay !== 'avoid' && !guidance.hasArrived && (
            <MapActions
              drive={drive}
              controller={controller}
              guidanceCamera={guidanceCamera}
              onAvoid={() => setOverlay('avoid')}
            />
          )}
        </View>
        <BottomPanel onHeightChange={setPanelHeight}>
          {renderPanelContent()}
        </BottomPanel>
      </View>
      <EndTripDialog
        isVisible={overlay === 'confirmEnd'}
        destination={drive.itinerary.destination.label}
        onConfirm={endTrip}
        onCancel={closeOverlay}
      />
      {overlay === 'report' && (
        <ReportSheet
          road={findSegment(guidance.route, getAlongM(guidance.tracking))}
          onHeightChange={setReportHeight}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  mapArea: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
