import type { ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { ListCardItem } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { FullScreenModal } from '../../../components/screen/FullScreenModal';
import { ListScreen } from '../../../components/screen/ListScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { SectionFootnote } from '../../../components/SectionHeader';
import { useFormatter } from '../../../formatting/FormatterContext';
import type { ImportPlan } from '../importPlan';

interface ProblemsModalProps {
  plan: ImportPlan;
  onClose: () => void;
}

export function ProblemsModal({ plan, onClose }: ProblemsModalProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { problems } = plan;
  const totalCount = plan.unreadableRowCount + plan.incompleteRowCount;
  const subtitle =
    totalCount > problems.length
      ? `First ${formatNumber(problems.length)} of ${formatNumber(totalCount)}`
      : undefined;

  return (
    <FullScreenModal onClose={onClose}>
      <ListScreen
        header={
          <>
            <NavigationBar
              title="Rows with a problem"
              subtitle={subtitle}
              dismissIcon="close"
              onDismiss={onClose}
            />
            <SectionFootnote>
              To include these rows in full, correct them in the file and choose it again before you
              import.
            </SectionFootnote>
          </>
        }
        data={problems}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === problems.length - 1}>
            <ListRow
              title={`Line ${formatNumber(item.lineNumber)}`}
              subtitle={item.cause}
              trailing={<Badge label={item.isRowSkipped ? 'Skipped' : 'Value left out'} />}
            />
          </ListCardItem>
        )}
      />
    </FullScreenModal>
  );
}
