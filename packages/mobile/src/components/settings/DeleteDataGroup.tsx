import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAllData } from '../../context/StorageContext';
import { useStoredState } from '../../hooks/useStoredState';
import { deletionRecord } from '../../services/storage/deletionRecord';
import { DeleteGroup } from '../ui/DeleteGroup';
import { showToast } from '../ui/toast';

export function DeleteDataGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const deleteAllData = useDeleteAllData();
  const [{ pendingInstallIds }] = useStoredState(deletionRecord);

  function startDeletion(): void {
    deleteAllData().catch(() => showToast(t('deletion.failed'), 'error'));
  }

  return (
    <DeleteGroup
      label={t('deletion.label')}
      footer={t(
        pendingInstallIds.length > 0 ? 'deletion.pending' : 'deletion.footer'
      )}
      dialogTitle={t('deletion.dialogTitle')}
      dialogText={t('deletion.dialogText')}
      onDelete={startDeletion}
    />
  );
}
