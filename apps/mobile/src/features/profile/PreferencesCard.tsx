import { useNavigation } from '@react-navigation/native';
import { draftSave } from '@workout-meal-log/domain/changes';
import { type Profile, SEXES } from '@workout-meal-log/domain/profile';
import { UNIT_SYSTEMS } from '@workout-meal-log/domain/units';
import Flame from 'lucide-react-native/icons/flame';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommit } from '../../account/useCommit';
import { useProfile } from '../../account/useProfile';
import { ErrorMessage } from '../../components/ErrorMessage';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { ListCard } from '../../components/list/ListCard';
import { useFormatter } from '../../formatting/FormatterContext';
import {
  describeGoal,
  FIGURE_LABELS,
  formatHeight,
  TARGET_MODE_LABELS,
  UNIT_SYSTEM_LABELS,
} from './profileText';
import { SettingsRow } from './SettingsRow';

export function PreferencesCard(): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const formatter = useFormatter();
  const { commit, commitError } = useCommit();

  function updateProfile(fields: Partial<Profile>): void {
    commit([draftSave('profile', profile, { ...profile, ...fields })]);
  }

  const unitsControl = (
    <View style={styles.control}>
      <SegmentedControl
        accessibilityLabel="Units"
        options={UNIT_SYSTEMS}
        labels={UNIT_SYSTEM_LABELS}
        value={profile.units}
        onChange={(units) => updateProfile({ units })}
      />
    </View>
  );
  const figureControl = (
    <View style={styles.control}>
      <SegmentedControl
        accessibilityLabel="Exercise figure"
        options={SEXES}
        labels={FIGURE_LABELS}
        value={profile.figure}
        onChange={(figure) => updateProfile({ figure })}
      />
    </View>
  );

  return (
    <>
      <ListCard>
        <SettingsRow
          icon={Target}
          title="Goal"
          value={describeGoal(profile, formatter)}
          onPress={() => navigation.navigate('Goal')}
        />
        <SettingsRow
          icon={Flame}
          title="Calorie target"
          value={TARGET_MODE_LABELS[profile.targetMode]}
          onPress={() => navigation.navigate('Calories')}
        />
        <SettingsRow
          icon={User}
          title="About you"
          value={`${formatHeight(profile.heightCm, formatter)} · ${profile.birthYear}`}
          onPress={() => navigation.navigate('AboutYou')}
        />
        <SettingsRow icon={Ruler} title="Units" trailing={unitsControl} />
        <SettingsRow icon={PersonStanding} title="Exercise figure" trailing={figureControl} />
      </ListCard>
      <ErrorMessage message={commitError} />
    </>
  );
}

const styles = StyleSheet.create({ control: { width: 148 } });
