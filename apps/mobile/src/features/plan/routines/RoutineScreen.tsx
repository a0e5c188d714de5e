import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { findStarterRoutine } from '@workout-meal-log/domain/plans';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRow } from '../../../account/useLogQuery';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { DeletedScreen } from '../../../components/screen/DeletedScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { Row } from '../../../components/Stack';
import { TemplateDetails } from '../steps/TemplateDetails';
import { PlanRoutineSheet } from './PlanRoutineSheet';
import { RoutineActionsSheet } from './RoutineActionsSheet';
import { useStartRoutine } from './useRoutines';

/** Shows one of the user's routines or a starter routine. */
export function RoutineScreen({ route }: StaticScreenProps<{ routineId: string }>): ReactNode {
  const { routineId } = route.params;
  const navigation = useNavigation();
  const startRoutine = useStartRoutine();
  const [openSheet, setOpenSheet] = useState<'actions' | 'plan' | null>(null);
  const savedRoutine = useRow('routine', routineId);
  const routine = savedRoutine ?? findStarterRoutine(routineId);
  if (!routine) return <DeletedScreen title="This routine was deleted" />;

  const headerActions = (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel="Edit routine"
        onPress={() => navigation.navigate('EditRoutine', { routineId })}
      />
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={`Options for ${routine.title}`}
        onPress={() => setOpenSheet('actions')}
      />
    </>
  );
  const footer = (
    <Row gap="sm">
      <Button
        variant="secondary"
        label="Add to plan"
        onPress={() => setOpenSheet('plan')}
        style={styles.button}
      />
      <Button
        variant="training"
        icon={Play}
        isIconFilled
        label="Start"
        onPress={() => startRoutine(routine)}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Screen header={<NavigationBar trailing={headerActions} />} footer={footer}>
      <TemplateDetails template={routine} overline={savedRoutine ? 'Routine' : 'Starter routine'} />
      {openSheet === 'plan' && (
        <PlanRoutineSheet routine={routine} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'actions' && (
        <RoutineActionsSheet
          routine={routine}
          isStarter={!savedRoutine}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
