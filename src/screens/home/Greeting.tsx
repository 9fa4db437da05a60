import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { useAccount, useContract } from '../../hooks/useAccount';

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useAccount();
  // A member is not the holder, so the holder's name is not theirs.
  const name = useContract().role === 'owner' ? billing?.holderName : null;

  return (
    <Column accessible role="heading">
      {name ? (
        <AppText variant="subtitle" color="muted">
          {t('home.greeting')}
        </AppText>
      ) : null}
      <AppText variant="pageTitle" numberOfLines={2}>
        {name || t('home.welcome')}
      </AppText>
    </Column>
  );
}
