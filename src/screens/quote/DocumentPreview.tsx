import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Screen } from '../../components/controls/Screen';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useSheet } from '../../components/controls/useSheet';
import { useServices } from '../../context/services/ServicesContext';
import { SPACING } from '../../context/theme/tokens';
import { PdfPlaceholder } from './PdfPlaceholder';
import { usePdf } from './usePdf';

/** A problem to point out before the share sheet opens. */
export interface ShareWarning {
  title: string;
  message: string;
  fixLabel: string;
  onFix(): void;
}

interface DocumentPreviewProps {
  html: string;
  /** Without an extension. */
  fileName: string;
  /** Controls and notes above the pages. */
  children?: ReactNode;
  /** The button beside "Share PDF". */
  secondaryAction?: ReactNode;
  warning?: ShareWarning;
  onShared?(): void;
}

/** Shows a document as the PDF that "Share PDF" hands to the share sheet. */
export function DocumentPreview({
  html,
  fileName,
  children,
  secondaryAction,
  warning,
  onShared,
}: DocumentPreviewProps): ReactNode {
  const {
    pdf: { PdfView },
    share,
  } = useServices();
  const { state, retry, reportFailure } = usePdf(html, fileName);
  const warningSheet = useSheet();
  const [shareStatus, setShareStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function sharePdf(): Promise<void> {
    if (state.status !== 'ready') {
      return;
    }
    setShareStatus('busy');
    const outcome = await share.shareFile(state.uri, 'application/pdf').catch(() => 'failed');
    setShareStatus(outcome === 'failed' ? 'failed' : 'idle');
    if (outcome === 'shared') {
      onShared?.();
    }
  }

  const hasShareFailed = shareStatus === 'failed' && state.status === 'ready';
  const footer = (
    <>
      {hasShareFailed && (
        <View role="alert">
          <Banner tone="danger" title="The PDF could not be shared" body="Nothing was sent." />
        </View>
      )}
      <ButtonRow>
        {secondaryAction}
        {state.status === 'failed' || hasShareFailed ? (
          <Button variant="primary" icon={RotateCcw} label="Retry" onPress={hasShareFailed ? sharePdf : retry} />
        ) : (
          <Button
            variant="primary"
            icon={Share}
            label="Share PDF"
            isDisabled={state.status === 'busy'}
            isBusy={shareStatus === 'busy'}
            onPress={warning ? warningSheet.open : sharePdf}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      {children && state.status !== 'failed' ? (
        <ScrollView style={styles.controls} contentContainerStyle={styles.controlsContent}>
          {children}
        </ScrollView>
      ) : null}
      {state.status === 'ready' ? (
        <View style={styles.pages}>
          <PdfView uri={state.uri} onError={reportFailure} />
        </View>
      ) : (
        <PdfPlaceholder key={state.status} status={state.status} />
      )}
      {warning && (
        <Sheet {...warningSheet.props} title={warning.title}>
          <Text color="secondaryText">{warning.message}</Text>
          <Button variant="primary" label={warning.fixLabel} onPress={() => warningSheet.close(warning.onFix)} />
          <Button label="Share anyway" onPress={() => warningSheet.close(sharePdf)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, maxHeight: '50%' },
  controlsContent: { gap: SPACING.sm },
  pages: { flex: 1 },
});
