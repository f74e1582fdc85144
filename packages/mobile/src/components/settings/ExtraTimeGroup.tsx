import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EXTRA_TIME_RANGE_MIN } from '../../domain/preferences';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { Metric } from '../ui/Metric';
import { RichText } from '../ui/RichText';
import { RoundButton } from '../ui/RoundButton';

const EXAMPLE_FASTEST_MIN = 9;
const { min, max } = EXTRA_TIME_RANGE_MIN;

interface ExtraTimeProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function ExtraTimeGroup({
  minutes,
  onChange,
}: ExtraTimeProps): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const styles = useStyles();
  // A drag is saved only on release, since each saved value replans the routes.
  const [draggedMinutes, setDraggedMinutes] = useState<number | null>(null);
  const shownMinutes = draggedMinutes ?? minutes;

  function endDrag(releasedMinutes: number): void {
    setDraggedMinutes(null);
    onChange(releasedMinutes);
  }

  return (
    <ListGroup title={t('extraTime.title')}>
      <View style={styles.content}>
        <Stepper minutes={shownMinutes} onChange={onChange} />
        <Slider
          accessibilityLabel={t('extraTime.title')}
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={minutes}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbSize={28}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onSlidingStart={setDraggedMinutes}
          onValueChange={draggedMinutes === null ? onChange : setDraggedMinutes}
          onSlidingComplete={endDrag}
        />
        <View style={styles.scale}>
          {[min, max].map(limit => (
            <AppText key={limit} variant="caption" color="textSecondary">
              {t('extraTime.minutes', { minutes: limit })}
            </AppText>
          ))}
        </View>
        <RichText
          variant="footnote"
          color="textSecondary"
          boldColor="textPrimary"
        >
          {t('extraTime.example', {
            fastest: EXAMPLE_FASTEST_MIN,
            limit: EXAMPLE_FASTEST_MIN + shownMinutes,
          })}
        </RichText>
      </View>
    </ListGroup>
  );
}

function Stepper({ minutes, onChange }: ExtraTimeProps): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <View accessible aria-live="polite" style={styles.value}>
        <AppText variant="footnote" color="textSecondary">
          {t('extraTime.accept')}
        </AppText>
        <Metric text={t('extraTime.longer', { minutes })} />
      </View>
      <RoundButton
        icon={Minus}
        label={t('extraTime.less')}
        disabled={minutes <= min}
        onPress={() => onChange(minutes - 1)}
      />
      <RoundButton
        icon={Plus}
        label={t('extraTime.more')}
        disabled={minutes >= max}
        onPress={() => onChange(minutes + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: spacing.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  slider: { height: sizes.touchTarget, marginTop: spacing.sm },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
