import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useCoverage } from '../../context/CoverageContext';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TownGrid, TownGridSkeleton } from './TownGrid';

const MESSAGE_ICONS = {
  offline: WifiOff,
  failed: TriangleAlert,
  empty: MapPinOff,
};

interface CoverageGroupProps {
  onAreaPress: (areaName: string) => void;
}

interface CoverageMessageProps {
  kind: keyof typeof MESSAGE_ICONS;
  action?: ReactElement;
}

export function CoverageGroup({
  onAreaPress,
}: CoverageGroupProps): ReactElement {
  const { t } = useTranslation('settings');
  const { areas, isSample } = useCoverage();
  const count = areas.filter(area => area.hasData).length;
  return (
    <ListGroup
      title={
        count > 0 ? t('coverage.countTitle', { count }) : t('coverage.title')
      }
      footer={t(isSample ? 'coverage.sampleFooter' : 'coverage.footer')}
    >
      <CoverageContent onAreaPress={onAreaPress} />
    </ListGroup>
  );
}

function CoverageContent({ onAreaPress }: CoverageGroupProps): ReactElement {
  const { t } = useTranslation();
  const { status, areas, refresh } = useCoverage();
  const isOnline = useIsOnline();

  if (areas.length > 0) {
    return <TownGrid areas={areas} onAreaPress={onAreaPress} />;
  }
  if (status === 'ready') {
    return <CoverageMessage kind="empty" />;
  }
  if (!isOnline) {
    return <CoverageMessage kind="offline" />;
  }
  if (status === 'loading') {
    return <TownGridSkeleton />;
  }
  return (
    <CoverageMessage
      kind="failed"
      action={
        <Button
          label={t('tryAgain')}
          variant="secondaryAccent"
          size="small"
          onPress={refresh}
        />
      }
    />
  );
}

function CoverageMessage({ kind, action }: CoverageMessageProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      title={t(`coverage.${kind}.title`)}
      subtitle={t(`coverage.${kind}.text`)}
      leading={<IconTile icon={MESSAGE_ICONS[kind]} tone="neutral" />}
      trailing={action}
      minHeight={68}
    />
  );
}
