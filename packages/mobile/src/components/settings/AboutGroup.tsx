import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { useCoverage } from '../../context/CoverageContext';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes } from '../../theme/metrics';
import { AppIcon } from '../ui/AppIcon';
import { Hint } from '../ui/Hint';
import { ListGroup } from '../ui/ListGroup';
import { NoteRow } from './NoteRow';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const { modelVersion, datasetDate } = useCoverage();
  return (
    <>
      <ListGroup
        title={t('about.title')}
        footer={
          datasetDate === null
            ? undefined
            : t('about.datasetDate', {
                date: formatDate(new Date(datasetDate)),
              })
        }
      >
        <NoteRow
          icon={MapIcon}
          title={t('about.creditsTitle')}
          text={t('about.credits')}
        />
      </ListGroup>
      <Hint
        icon={AppIcon}
        iconSize={sizes.icon.small}
        text={
          modelVersion === null
            ? t('about.version', { version })
            : t('about.versions', { version, modelVersion })
        }
        style={styles.version}
      />
    </>
  );
}

const styles = StyleSheet.create({
  version: { justifyContent: 'center' },
});
