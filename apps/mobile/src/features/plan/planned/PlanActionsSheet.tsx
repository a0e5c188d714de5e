import { getPlanState } from '@workout-meal-log/domain/plans';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { List } from '../../../components/list/ListCard';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { useFormatter } from '../../../formatting/FormatterContext';
import { DayPicker } from '../calendar/DayPicker';
import { ActionRow } from '../sheets/ActionRow';
import { type PlanActionOptions, usePlanActions } from './usePlanActions';

/** The day picker replaces the menu in the same modal: iOS cannot open one while another closes. */
export function PlanActionsSheet(props: PlanActionOptions): ReactNode {
  const { plan, onClose } = props;
  const { today } = useFormatter();
  const actions = usePlanActions(props);
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <ModalSheet title={isPickingDate ? 'Move to' : plan.title} onClose={onClose}>
      {isPickingDate ? (
        <DayPicker selectedDate={plan.date} onSelect={actions.moveToDate} />
      ) : (
        <View>
          <List>
            {getPlanState(plan, today) === 'missed' && (
              <ActionRow
                icon={CalendarCheck}
                tone="training"
                title="Move to today"
                onPress={() => actions.moveToDate(today)}
              />
            )}
            {plan.status !== 'done' && (
              <ActionRow
                icon={CalendarDays}
                title="Move to another day"
                hasChevron
                onPress={() => setIsPickingDate(true)}
              />
            )}
            {plan.status === 'planned' && (
              <ActionRow icon={SkipForward} title="Skip" onPress={actions.skipPlan} />
            )}
            {(plan.status === 'skipped' || plan.status === 'discarded') && (
              <ActionRow icon={RotateCcw} title="Put back on plan" onPress={actions.reopenPlan} />
            )}
            <ActionRow icon={Bookmark} title="Save as routine" onPress={actions.saveAsRoutine} />
            <ActionRow icon={Trash} tone="danger" title="Delete" onPress={actions.deletePlan} />
          </List>
        </View>
      )}
      <ErrorMessage message={actions.errorMessage} />
    </ModalSheet>
  );
}
