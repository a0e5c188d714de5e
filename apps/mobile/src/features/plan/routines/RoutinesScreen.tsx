import { useNavigation } from '@react-navigation/native';
import { listStarterRoutines } from '@workout-meal-log/domain/plans';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { RoutineListCard } from './RoutineListCard';
import { useRoutines } from './useRoutines';

export function RoutinesScreen(): ReactNode {
  const navigation = useNavigation();
  const routines = useRoutines();
  const starterRoutines = listStarterRoutines(routines);
  return (
    <Screen
      header={<NavigationBar title="Routines" />}
      footer={
        <Button
          icon={Plus}
          label="New routine"
          onPress={() => navigation.navigate('EditRoutine')}
        />
      }
    >
      <SectionHeader title="Your routines" />
      {routines.length > 0 ? (
        <RoutineListCard routines={routines} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconBadge icon={Bookmark} />}
            title="No routines yet"
            subtitle="Build one, adapt a starter routine, or save a workout that you have logged."
          />
        </ListCard>
      )}
      {starterRoutines.length > 0 && (
        <>
          <SectionHeader title="Starter routines" />
          <RoutineListCard routines={starterRoutines} />
        </>
      )}
    </Screen>
  );
}
