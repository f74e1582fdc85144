import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import Tent from 'lucide-react-native/icons/tent';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceKind } from '../../domain/apiTypes';
import type { Place } from '../../domain/place';
import { splitByMatches } from '../../domain/textMatch';
import { joinDetails } from '../../i18n/joinDetails';
import { placeColors } from '../../theme/placeColors';
import { useTheme } from '../../theme/useTheme';
import { ParkingIcon } from '../map/ParkingIcon';
import { AppText } from '../ui/AppText';
import type { IconComponent } from '../ui/icon';
import { IconDisc } from '../ui/IconDisc';
import { ListRow } from '../ui/ListRow';
import { PlaceDistance } from './PlaceDistance';

const ICONS: Record<PlaceKind, IconComponent> = {
  town: Building2,
  street: Signpost,
  address: House,
  hotel: BedDouble,
  campsite: Tent,
  sight: Landmark,
  station: TrainFront,
  restaurant: Utensils,
  amenity: MapPin,
  car_park: ParkingIcon,
  coordinates: Crosshair,
};

interface PlaceRowProps {
  place: Place;
  query: string;
  hasSeparator: boolean;
  onPress: () => void;
}

export function PlaceRow({
  place,
  query,
  ...rowProps
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation('planning');
  const { colors } = useTheme();
  const { label, kind, town } = place;
  return (
    <ListRow
      title={splitByMatches(label, query).map(({ text, isMatch }, index) => (
        <AppText key={index} weight={isMatch ? 'semibold' : 'regular'}>
          {text}
        </AppText>
      ))}
      subtitle={joinDetails([t(`placeKind.${kind}`), town !== label && town])}
      leading={
        <IconDisc
          icon={ICONS[kind]}
          color={colors.onPrimary}
          backgroundColor={placeColors[kind]}
        />
      }
      trailing={<PlaceDistance place={place} />}
      isInset={false}
      minHeight={58}
      {...rowProps}
    />
  );
}
