import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';

import { FixedUnitsProvider } from '../../formatting/FormatterContext';
import { useServices } from '../../services/ServicesContext';
import { radius } from '../../theme/tokens';

interface RoutePresentation {
  options: NativeStackNavigationOptions;
  layout?: (props: PropsWithChildren) => ReactElement;
}

function SheetLayout({ children }: PropsWithChildren): ReactElement {
  const { SheetContainer } = useServices();
  return (
    <SheetContainer>
      <FixedUnitsProvider>{children}</FixedUnitsProvider>
    </SheetContainer>
  );
}

/** For a route whose component renders a `Sheet`. Its units stay fixed while it is open. */
export const SHEET_ROUTE: RoutePresentation = {
  options: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: radius.bottomSheet,
  },
  layout: ({ children }) => <SheetLayout>{children}</SheetLayout>,
};

/** For a full-screen task that slides up. Further screens can be pushed on top of it. */
export const TASK_ROUTE: RoutePresentation = {
  options: { animation: 'slide_from_bottom', gestureEnabled: false },
};

/** For a full-screen form with fields in the user's units, which stay fixed while it is open. */
export const FORM_ROUTE: Pick<RoutePresentation, 'layout'> = {
  layout: ({ children }) => <FixedUnitsProvider>{children}</FixedUnitsProvider>,
};
