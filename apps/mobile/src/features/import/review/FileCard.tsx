import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { TextButton } from '../../../components/TextButton';
import { useFormatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import type { ParsedFile } from '../readImportFile';

interface FileCardProps {
  file: ParsedFile;
  isMappingShown: boolean;
  onToggleMapping: () => void;
  onChooseFile: () => void;
}

export function FileCard({ file, isMappingShown, ...actions }: FileCardProps): ReactNode {
  const { formatCount, formatFileSize } = useFormatter();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={FileSpreadsheet} />}
        title={file.name}
        subtitle={joinDetails([
          formatCount(file.rows.length, 'row'),
          formatFileSize(file.sizeBytes),
        ])}
        trailing={
          <Button
            variant="secondary"
            size="medium"
            label="Change"
            accessibilityLabel="Change file"
            onPress={actions.onChooseFile}
          />
        }
      />
      {file.formatName !== null && (
        <ListRow
          leading={<IconBadge icon={Check} />}
          title={`${file.formatName} export`}
          subtitle="Columns matched for you"
          trailing={
            file.mapping && (
              <TextButton
                label={isMappingShown ? 'Hide' : 'Show'}
                accessibilityLabel={isMappingShown ? 'Hide columns' : 'Show columns'}
                trailingIcon={isMappingShown ? ChevronUp : ChevronDown}
                onPress={actions.onToggleMapping}
              />
            )
          }
        />
      )}
    </ListCard>
  );
}
