import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Mountain from 'lucide-react-native/icons/mountain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Waves from 'lucide-react-native/icons/waves';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findTightSections } from '../../domain/explanation/roadSections';
import { getStatedWidthM, hasWidth } from '../../domain/explanation/roadWidths';
import type { ScoredRoute } from '../../domain/routes/scoredRoute';
import {
  sumLengthsM,
  type RoadStretch,
  type SegmentGroup,
} from '../../domain/routes/segmentGroups';
import {
  useSegmentText,
  type Reason,
} from '../../hooks/planning/useSegmentText';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { AppText } from '../ui/AppText';
import type { IconComponent } from '../ui/icon';
import { IconDisc } from '../ui/IconDisc';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { RoadNarrowsIcon } from '../ui/RoadNarrowsIcon';
import { Section } from './Section';

const INITIAL_SECTION_COUNT = 5;

const REASON_ICONS: Record<Reason, IconComponent> = {
  narrow: RoadNarrowsIcon,
  oncoming_narrow: RoadNarrowsIcon,
  alley_likely: RoadNarrowsIcon,
  tight_bend: Undo2,
  hairpin: Undo2,
  steep: Mountain,
  unpaved: Waves,
  reports: MessageSquareWarning,
  unknown: CircleQuestionMark,
};

type Row = ListRowProps & { lengthM: number };

interface TightSectionsProps {
  route: ScoredRoute;
  onShowStretch: (stretch: RoadStretch) => void;
}

/** The rows' lengths add up to the route's `tightM`. */
function useTightRows({ route, onShowStretch }: TightSectionsProps): Row[] {
  const { t } = useTranslation('explanation');
  const { formatDistance, formatMetres } = useFormatters();
  const getSegmentText = useSegmentText();
  const [shownCount, setShownCount] = useState(INITIAL_SECTION_COUNT);
  const { sections, assumedM } = findTightSections(route.score.segments);

  function describePosition({ fromIdx, toIdx, startM }: SegmentGroup): string {
    if (fromIdx === 0) {
      return t('tight.atStart');
    }
    return toIdx === route.candidate.geometry.length - 1
      ? t('tight.atEnd')
      : t('tight.after', { distance: formatDistance(startM) });
  }

  function buildSectionRow(section: SegmentGroup): Row {
    const segment = section.worstSegment;
    const { name, reasons } = getSegmentText(segment);
    const detail = hasWidth(segment)
      ? t(`tight.width.${segment.widthSource}`, {
          width: formatMetres(getStatedWidthM(segment)),
        })
      : reasons[0];
    return {
      title: name,
      subtitle: joinDetails([describePosition(section), detail]),
      leading: (
        <IconDisc
          icon={REASON_ICONS[segment.reasons[0] ?? 'narrow']}
          tone="tight"
        />
      ),
      lengthM: section.lengthM,
      onPress: () => onShowStretch(section),
    };
  }

  const hiddenSections = sections.slice(shownCount);
  const summaryRows: Row[] = [
    {
      title: t('tight.showMore', { count: hiddenSections.length }),
      titleColor: 'primaryText',
      leading: <IconDisc icon={Ellipsis} tone="primary" />,
      lengthM: sumLengthsM(hiddenSections),
      onPress: () => setShownCount(sections.length),
    },
    {
      title: t('tight.assumedTitle'),
      subtitle: t('tight.assumedText'),
      leading: <IconDisc icon={REASON_ICONS.unknown} />,
      lengthM: assumedM,
    },
  ];
  return [
    ...sections.slice(0, shownCount).map(buildSectionRow),
    ...summaryRows,
  ].filter(({ lengthM }) => lengthM > 0);
}

export function TightSections(props: TightSectionsProps): ReactElement {
  const { t } = useTranslation('explanation');
  const { formatDistance } = useFormatters();
  const vehicle = useVehicleNoun();
  const rows = useTightRows(props);
  return (
    <Section
      title={t('tight.title')}
      detail={t('tight.total', {
        length: formatDistance(props.route.score.tightM),
      })}
      emptyText={rows.length === 0 && t('tight.none', { vehicle })}
    >
      {rows.map(({ lengthM, ...row }, index) => (
        <ListRow
          key={index}
          trailing={
            <AppText variant="label">{formatDistance(lengthM)}</AppText>
          }
          hasChevron={row.onPress !== undefined}
          hasSeparator={index < rows.length - 1}
          isInset={false}
          {...row}
        />
      ))}
    </Section>
  );
}
