import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { SignOutButton } from '../../components/SignOutButton';
import { useSignedInLabel } from '../../hooks/useSignedInLabel';
import { HelpLinks } from '../help/HelpLinks';
import { DataDeletionButton } from '../profile/DataDeletionButton';

interface LinkStepProps extends PropsWithChildren {
  stepNumber: 1 | 2;
  /** Without a contract there is no screen to go back to, only sign-out. */
  isFirstContract: boolean;
  instruction: string;
  footer: ReactNode;
}

/** The layout that both steps share. */
export function LinkStep({
  stepNumber,
  isFirstContract,
  instruction,
  footer,
  children,
}: LinkStepProps): ReactNode {
  const { t } = useTranslation();
  const signedInLabel = useSignedInLabel();

  return (
    <Screen
      title={t('linkContract.title')}
      subtitle={t('linkContract.step', { stepNumber })}
      hasBackButton={!isFirstContract}
      footer={footer}
    >
      <SectionCard>
        <AppText variant="subtitle">{instruction}</AppText>
        {children}
      </SectionCard>
      {isFirstContract && (
        <Column>
          <AppText color="muted" isCentered>
            {signedInLabel}
          </AppText>
          <SignOutButton variant="text" />
          <DataDeletionButton />
          <HelpLinks />
        </Column>
      )}
    </Screen>
  );
}
