import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSharing } from '../../hooks/useSharing';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { NoteRow } from './NoteRow';

const UNSENT_STATUSES = ['queued', 'failed'] as const;

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const { isSharing, setSharing, reports } = useSharing();
  const unsentSummary = UNSENT_STATUSES.flatMap(status => {
    const count = reports.filter(report => report.status === status).length;
    return count > 0 ? [t(`privacy.${status}`, { count })] : [];
  }).join(' ');

  return (
    <ListGroup title={t('privacy.title')} footer={unsentSummary || undefined}>
      <SwitchRow
        icon={RadioTower}
        title={t('privacy.share')}
        subtitle={t('privacy.shareDetail')}
        isOn={isSharing}
        hasSeparator
        onChange={setSharing}
      />
      <NoteRow
        icon={Lock}
        title={t('privacy.noteTitle')}
        text={t('privacy.note')}
      />
    </ListGroup>
  );
}
