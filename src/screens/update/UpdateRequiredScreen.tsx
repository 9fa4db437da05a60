import type { StoreUrls } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { showToast } from '../../components/ToastHost';
import { VersionLine } from '../../components/VersionLine';

const STORE_IDS = Platform.select<(keyof StoreUrls)[]>({
  android: ['android'],
  ios: ['ios'],
  default: ['android', 'ios'],
});

interface UpdateRequiredScreenProps {
  storeUrls: StoreUrls;
  onRetry(): void;
}

export function UpdateRequiredScreen({
  storeUrls,
  onRetry,
}: UpdateRequiredScreenProps): ReactNode {
  const { t } = useTranslation();

  function openStore(storeId: keyof StoreUrls): void {
    Linking.openURL(storeUrls[storeId]).catch(() =>
      showToast('error', t('update.storeFailed')),
    );
  }

  const footer = (
    <>
      {STORE_IDS.map((storeId, index) => (
        <Button
          key={storeId}
          label={t(`update.stores.${storeId}`)}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => openStore(storeId)}
        />
      ))}
      <Button
        isSmall
        variant="text"
        label={t('update.retry')}
        onPress={onRetry}
      />
    </>
  );

  return (
    <Screen hasBackButton={false} footer={footer}>
      <Column gap="md" style={styles.message}>
        <IconCircle icon="cellphone-arrow-down" size="large" />
        <AppText role="heading" variant="resultTitle" isCentered>
          {t('update.title')}
        </AppText>
        <AppText variant="subtitle" color="muted" isCentered>
          {t('update.message')}
        </AppText>
      </Column>
      <VersionLine />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
