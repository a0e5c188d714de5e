import type { LinkedAssistant } from '@workout-meal-log/domain/assistant';
import { type ReactNode, useState } from 'react';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { NumberedStep } from '../../components/NumberedStep';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { AddressField } from './AddressField';
import { ConnectCodePanel } from './ConnectCodePanel';
import { ASSISTANT_KINDS, ASSISTANT_NAMES, type AssistantKind, LINK_GUIDES } from './linkGuides';

export function LinkCard({ assistants }: { assistants: LinkedAssistant[] | undefined }): ReactNode {
  const [kind, setKind] = useState<AssistantKind>('claude');
  const guide = LINK_GUIDES[kind];

  return (
    <Card>
      <Column gap="md">
        <Text role="heading" variant="headline">
          {assistants?.length ? 'Link another assistant' : 'Link an assistant'}
        </Text>
        <SegmentedControl
          accessibilityLabel="Steps for"
          options={ASSISTANT_KINDS}
          labels={ASSISTANT_NAMES}
          value={kind}
          onChange={setKind}
        />
        <NumberedStep number={1} text={guide.openStep} />
        <NumberedStep number={2} text={guide.addressStep}>
          <AddressField />
        </NumberedStep>
        <NumberedStep number={3} text={guide.codeStep} />
        <ConnectCodePanel assistants={assistants} />
      </Column>
    </Card>
  );
}
