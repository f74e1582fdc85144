import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui/Dialog';

interface EndTripDialogProps {
  isVisible: boolean;
  destination: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function EndTripDialog({
  destination,
  ...dialogProps
}: EndTripDialogProps): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <Dialog
      icon={RouteOff}
      title={t('endDialog.title')}
      text={t('endDialog.text', { destination })}
      confirmLabel={t('endDialog.confirm')}
      cancelLabel={t('endDialog.cancel')}
      isDestructive
      {...dialogProps}
    />
  );
}
