import Mountain from 'lucide-react-native/icons/mountain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExtraTimeGroup } from '../components/settings/ExtraTimeGroup';
import { Hint } from '../components/ui/Hint';
import type { IconComponent } from '../components/ui/icon';
import { ListGroup } from '../components/ui/ListGroup';
import { RoadNarrowsIcon } from '../components/ui/RoadNarrowsIcon';
import { Screen } from '../components/ui/Screen';
import { SwitchRow } from '../components/ui/SwitchRow';
import type { PreferenceToggle } from '../domain/preferences';
import { usePreferences } from '../hooks/usePreferences';
import { sizes, spacing } from '../theme/metrics';

const TOGGLES: [PreferenceToggle, IconComponent][] = [
  ['avoidNarrow', RoadNarrowsIcon],
  ['avoidUnpaved', WavesHorizontal],
  ['avoidDifficultTurns', Undo2],
  ['avoidSteep', Mountain],
  ['preferMain', Signpost],
];

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Screen title={t('preferences.title')}>
      <ListGroup title={t('preferences.roads')}>
        {TOGGLES.map(([toggle, icon], index) => (
          <SwitchRow
            key={toggle}
            icon={icon}
            title={t(`preferences.${toggle}.title`)}
            subtitle={t(`preferences.${toggle}.subtitle`)}
            isOn={preferences[toggle]}
            hasSeparator={index < TOGGLES.length - 1}
            onChange={isOn => updatePreferences({ [toggle]: isOn })}
          />
        ))}
      </ListGroup>
      <ExtraTimeGroup
        minutes={preferences.maxExtraMin}
        onChange={maxExtraMin => updatePreferences({ maxExtraMin })}
      />
      <Hint
        icon={ShieldCheck}
        iconSize={sizes.icon.small}
        text={t('preferences.limitsNote')}
        style={styles.hint}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
});
