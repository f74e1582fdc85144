import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { isNoteTooLong } from '../../domain/sharing/reportNote';
import type { ReportDraft } from '../../domain/sharing/sharingQueue';
import { useSharing } from '../../hooks/useSharing';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { showToast } from '../ui/toast';

interface SendReportButtonProps {
  draft: ReportDraft;
  onQueued: () => void;
}

/** With sharing off, asks to turn it on and stores nothing until then. */
export function SendReportButton({
  draft,
  onQueued,
}: SendReportButtonProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isSharing, setSharing, shareReport } = useSharing();
  const isOnline = useIsOnline();
  const [isPrompting, setIsPrompting] = useState(false);

  function queueReport(): void {
    shareReport(draft);
    showToast(t(isOnline ? 'thanks' : 'queuedOffline'), 'success');
    onQueued();
  }

  function acceptPrompt(): void {
    setSharing(true);
    queueReport();
  }

  return (
    <>
      <Button
        label={t('send')}
        disabled={isNoteTooLong(draft.note)}
        onPress={isSharing ? queueReport : () => setIsPrompting(true)}
      />
      <Dialog
        isVisible={isPrompting}
        icon={RadioTower}
        title={t('prompt.title')}
        text={t('prompt.text')}
        confirmLabel={t('prompt.confirm')}
        cancelLabel={t('prompt.cancel')}
        onConfirm={acceptPrompt}
        onCancel={() => setIsPrompting(false)}
      />
    </>
  );
}
