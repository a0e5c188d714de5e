import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { DateButton } from '../../components/form/DateButton';
import { FormActions } from '../../components/form/FormActions';
import { TimeButton } from '../../components/form/TimeButton';
import { IconBadge } from '../../components/IconBadge';
import { List } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Metric } from '../../components/Metric';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { Sheet } from '../../components/sheet/Sheet';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { describeWakeDate, formatTimeAsleep } from './describeNight';
import { type SleepEntryParams, useSleepForm } from './useSleepForm';

const TIME_FIELDS = [
  { name: 'bedtime', label: 'Bedtime', icon: Moon },
  { name: 'wakeTime', label: 'Wake time', icon: Sunrise },
] as const;

type SleepEntrySheetProps = StaticScreenProps<SleepEntryParams | undefined>;

export function SleepEntrySheet({ route }: SleepEntrySheetProps): ReactNode {
  const formatter = useFormatter();
  const closeSheet = useCloseScreen();
  const { control, night, replacedNight, actions } = useSleepForm(route.params ?? {}, closeSheet);
  return (
    <Sheet
      title="Sleep"
      onClose={closeSheet}
      trailing={
        <Controller
          control={control}
          name="wakeDate"
          render={({ field }) => (
            <DateButton label="Wake date" value={field.value} onChange={field.onChange} />
          )}
        />
      }
      footer={<FormActions {...actions} />}
    >
      <Column gap="xs" align="center">
        <Metric variant="metricLarge">{formatTimeAsleep(night, formatter)}</Metric>
        <Text variant="footnote" color="textSecondary">
          {describeWakeDate(night.date, formatter)}
        </Text>
      </Column>
      <Column>
        <List>
          {TIME_FIELDS.map(({ name, label, icon }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <ListRow
                  title={label}
                  leading={<IconBadge icon={icon} tone="sleep" />}
                  trailing={
                    <TimeButton label={label} value={field.value} onChange={field.onChange} />
                  }
                />
              )}
            />
          ))}
        </List>
      </Column>
      {replacedNight && (
        <Banner
          icon={Info}
          title="This night is already logged."
          message={`Saving replaces its ${formatTimeAsleep(replacedNight, formatter)} with these times.`}
        />
      )}
    </Sheet>
  );
}
