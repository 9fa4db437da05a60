import { type CameraLabel, parseCameraLabel } from '@domivo/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { PhoneSettingsButton } from '../../components/PhoneSettingsButton';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';

type ScanResult = 'scanned' | 'notLabel' | 'denied' | 'blocked' | 'failed';

/** A button that opens into a viewfinder. */
export function LabelScanner({
  onScan,
}: {
  onScan(label: CameraLabel): void;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions, BarcodeScanner } = useRuntime().platform;
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  const [result, setResult] = useState<ScanResult | null>(null);

  function stopScanning(finalResult: ScanResult | null): void {
    setIsScanning(false);
    setResult(finalResult);
  }

  async function startScanning(): Promise<void> {
    Keyboard.dismiss();
    const status = await permissions.requestPermission('camera');
    setIsScanning(status === 'granted');
    setResult(status === 'granted' ? null : status);
  }

  function handleScan(text: string): void {
    const label = parseCameraLabel(text);
    if (label.ok) {
      stopScanning('scanned');
      onScan(label.value);
    } else {
      setResult('notLabel');
    }
  }

  return (
    <Column gap="md">
      {isScanning && isFocused ? (
        <>
          <View style={styles.viewfinder}>
            <BarcodeScanner
              onScan={handleScan}
              onError={() => stopScanning('failed')}
            />
            <View style={styles.target} />
          </View>
          <AppText color="muted" isCentered>
            {t('cameras.scanPrompt')}
          </AppText>
          <Button
            label={t('cameras.stopScanning')}
            variant="secondary"
            isSmall
            onPress={() => stopScanning(null)}
          />
        </>
      ) : (
        <ListCard
          icon="qrcode-scan"
          title={t('cameras.scan')}
          subtitle={t('cameras.scanHint')}
          onPress={startScanning}
        />
      )}
      {result && (
        <Notice
          tone={result === 'scanned' ? 'success' : 'warning'}
          message={t(`cameras.scanResults.${result}`)}
        />
      )}
      {result === 'blocked' && <PhoneSettingsButton />}
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.dark.page,
  },
  target: {
    width: '55%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.lg,
    borderColor: COLORS.dark.text,
    boxShadow: `0 0 0 200px ${COLORS.dark.scrim}`,
  },
});
