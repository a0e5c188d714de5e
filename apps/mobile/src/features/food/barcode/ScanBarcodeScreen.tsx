import type { StaticScreenProps } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { Text } from '../../../components/Text';
import type { BarcodeScan } from '../../../services/FoodServices';
import { useServices } from '../../../services/ServicesContext';
import { useIsOnline } from '../../../services/useIsOnline';
import { spacing } from '../../../theme/tokens';
import type { ScanDestination } from './FoundFoodPanel';
import { ScannerUnavailable } from './ScannerUnavailable';
import { ScanResult } from './ScanResult';
import { TypeInsteadButton } from './TypeInsteadButton';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export function ScanBarcodeScreen({ route }: StaticScreenProps<ScanDestination>): ReactNode {
  const destination = route.params;
  const { barcodeCamera, playHaptic } = useServices();
  const isOnline = useIsOnline();
  const permission = useCameraPermission();
  const [scan, setScan] = useState<BarcodeScan | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const { slot } = destination;
  // A product that was already scanned, and any text typed for it, outlasts the connection.
  if (!isOnline && !scan) return <ScannerUnavailable reason="offline" slot={slot} />;
  if (permission === 'denied') return <ScannerUnavailable reason="denied" slot={slot} />;
  if (hasCameraFailed) return <ScannerUnavailable reason="failed" slot={slot} />;

  function acceptScan(newScan: BarcodeScan): void {
    playHaptic('lightImpact');
    setScan(newScan);
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? FlashlightOff : Flashlight}
      accessibilityLabel={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const footer = scan ? (
    <ScanResult scan={scan} destination={destination} onScanAgain={() => setScan(null)} />
  ) : (
    <>
      <Text variant="headline" align="center" style={styles.hint}>
        Point the camera at a barcode
      </Text>
      <TypeInsteadButton slot={slot} />
    </>
  );

  return (
    <ScreenFrame
      header={<NavigationBar title="Scan barcode" dismissIcon="close" trailing={torchButton} />}
      footer={footer}
      footerVariant="panel"
    >
      <Viewfinder>
        {permission === 'granted' && (
          <barcodeCamera.View
            isTorchOn={isTorchOn}
            onScan={scan ? undefined : acceptScan}
            onFailure={() => setHasCameraFailed(true)}
          />
        )}
      </Viewfinder>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.sm } });
