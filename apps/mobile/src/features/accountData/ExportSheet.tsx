import Braces from 'lucide-react-native/icons/braces';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconBadge } from '../../components/IconBadge';
import { List } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { Sheet, SheetMessage } from '../../components/sheet/Sheet';
import { Column } from '../../components/Stack';
import { useIsOnline } from '../../services/useIsOnline';
import { ExportStatus } from './ExportStatus';
import { type ExportControls, useExport } from './useExport';

const EXPORT_CONTENTS = [
  { icon: Table, title: 'Spreadsheets', text: 'Workouts, meals and more as CSV files' },
  { icon: Braces, title: 'Complete copy', text: 'Your log, chat and activity as JSON' },
  { icon: Images, title: 'Photos', text: 'The plate photos you sent to the coach' },
];

function ExportButton({ controls }: { controls: ExportControls }): ReactNode {
  const isOnline = useIsOnline();
  const { state, startExport, cancelExport, shareFile } = controls;

  if (state.status === 'ready') {
    return <Button icon={Share} label="Save or share" onPress={() => shareFile(state.file)} />;
  }
  if (state.status === 'syncing' || state.status === 'downloading') {
    return <Button variant="secondary" label="Cancel" onPress={cancelExport} />;
  }
  return (
    <>
      {!isOnline && (
        <Banner icon={CloudOff} title="Needs connection." message="Go online to download." />
      )}
      <Button
        icon={Download}
        label={state.status === 'failed' ? 'Try again' : 'Download'}
        isDisabled={!isOnline}
        onPress={startExport}
      />
    </>
  );
}

export function ExportSheet(): ReactNode {
  const closeSheet = useCloseScreen();
  const controls = useExport();

  return (
    <Sheet
      title="Download all data"
      onClose={closeSheet}
      footer={
        <>
          <ExportStatus state={controls.state} />
          <ErrorMessage message={controls.errorMessage} />
          <ExportButton controls={controls} />
        </>
      }
    >
      <SheetMessage>
        One zip file with everything in your account, to keep or to take to another app.
      </SheetMessage>
      <Column>
        <List>
          {EXPORT_CONTENTS.map(({ icon, title, text }) => (
            <ListRow
              key={title}
              leading={<IconBadge icon={icon} />}
              title={title}
              subtitle={text}
            />
          ))}
        </List>
      </Column>
    </Sheet>
  );
}
