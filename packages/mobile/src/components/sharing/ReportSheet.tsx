import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cleanNote } from '../../domain/sharing/reportNote';
import type { ReportType } from '../../domain/sharing/sharingQueue';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { CloseButton } from '../ui/CloseButton';
import { DiscardDialog } from '../ui/DiscardDialog';
import { Sheet } from '../ui/Sheet';
import { NoteField } from './NoteField';
import { ReportTypeGrid } from './ReportTypeGrid';
import { SendReportButton } from './SendReportButton';

interface ReportSheetProps {
  /** Read once: the report stays with this road while the vehicle moves on. */
  road: { segmentId: string; streetName: string | null };
  onHeightChange?: (height: number) => void;
  onClose: () => void;
}

export function ReportSheet({
  road,
  onHeightChange,
  onClose,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation('sharing');
  const [{ segmentId, streetName }] = useState(road);
  const [type, setType] = useState<ReportType>('too_narrow');
  const [note, setNote] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const paddingBottom = useBottomPadding();
  const hasNote = cleanNote(note) !== '';
  const requestClose = hasNote ? () => setIsConfirmingDiscard(true) : onClose;
  useBackHandler(requestClose);

  return (
    <Sheet
      enablePanDownToClose={!hasNote}
      keyboardBlurBehavior="restore"
      onClose={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[styles.content, { paddingBottom }]}
          onLayout={({ nativeEvent }) =>
            onHeightChange?.(nativeEvent.layout.height + sizes.sheetHandleArea)
          }
        >
          <View style={styles.header}>
            <View style={styles.title}>
              <AppText role="heading" variant="title">
                {t('title')}
              </AppText>
              <AppText variant="footnote" color="textSecondary">
                {streetName ?? t('unnamedRoad')}
              </AppText>
            </View>
            <CloseButton onPress={requestClose} />
          </View>
          <ReportTypeGrid selectedType={type} onSelect={setType} />
          <NoteField note={note} onChange={setNote} />
          <SendReportButton
            draft={{ segmentId, type, note }}
            onQueued={onClose}
          />
        </View>
        <DiscardDialog
          isVisible={isConfirmingDiscard}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
