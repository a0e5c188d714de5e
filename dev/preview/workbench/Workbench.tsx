import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Row } from '@workout-meal-log/mobile/src/components/Stack';
import { FONT_FILES } from '@workout-meal-log/mobile/src/theme/typography';
import { useColors } from '@workout-meal-log/mobile/src/theme/useColors';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ControlPanel } from './ControlPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const FRAME_MARGIN = 40;
const POLL_INTERVAL_MS = 1500;

// The panel polls, because the app changes the server without notifying it.
const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: POLL_INTERVAL_MS } },
});

/** The app in a frame of a phone's size, beside the panel that controls the fakes. */
export default function Workbench(): ReactNode {
  const colors = useColors();
  const scale = Math.min(1, useWindowDimensions().height / (PHONE_SIZE.height + FRAME_MARGIN));
  useFonts(FONT_FILES);

  return (
    <Row flex={1} gap="xxxl" justify="center" style={{ backgroundColor: colors.control }}>
      <iframe
        title="Phone"
        src="/"
        style={{ ...PHONE_SIZE, scale, flexShrink: 0, border: '6px solid black', borderRadius: 56 }}
      />
      <QueryClientProvider client={queryClient}>
        <ControlPanel />
      </QueryClientProvider>
    </Row>
  );
}
