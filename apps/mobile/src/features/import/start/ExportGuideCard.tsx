import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { NumberedStep } from '../../../components/NumberedStep';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import type { ExportGuide, ExportGuideGroup } from './exportGuides';

/** The apps of one group. Each opens the steps to export from it. */
export function ExportGuideCard({ guides, ...header }: ExportGuideGroup): ReactNode {
  const [openGuide, setOpenGuide] = useState<ExportGuide | null>(null);
  return (
    <>
      <Card style={styles.card}>
        <CardHeader {...header} />
        <Row gap="sm" style={styles.apps}>
          {guides.map((guide) => (
            <Button
              key={guide.appName}
              variant="secondary"
              size="medium"
              label={guide.appName}
              onPress={() => setOpenGuide(guide)}
              style={styles.app}
            />
          ))}
        </Row>
      </Card>
      {openGuide && (
        <ModalSheet
          title={openGuide.appName}
          onClose={() => setOpenGuide(null)}
          footer={<Button label="Got it" onPress={() => setOpenGuide(null)} />}
        >
          {openGuide.steps.map((step, index) => (
            <NumberedStep key={step} number={index + 1} text={step} />
          ))}
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  apps: { flexWrap: 'wrap' },
  app: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
