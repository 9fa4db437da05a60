import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';

export function HelpLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.links}>
      <Button
        isSmall
        variant="text"
        label={t('help.contacts')}
        onPress={() => navigation.navigate('Contacts')}
      />
      <Button
        isSmall
        variant="text"
        label={t('help.privacyPolicy')}
        onPress={() => navigation.navigate('PrivacyPolicy')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center', gap: 0 },
});
