import { getPassValidity, type Pass, type PassValidity } from '@domivo/domain';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useServerTime } from '../../hooks/useServerTime';
import type { Tone } from '../../theme/colors';

interface PassDisplay {
  title: string;
  icon: IconName;
  isActive: boolean;
  chip: { label: string; tone: Tone };
}

const VALIDITY_TONES: Record<PassValidity, Tone> = {
  valid: 'success',
  scheduled: 'primary',
  expired: 'muted',
  revoked: 'error',
};

const CLOCK_INTERVAL_MS = 5_000;

/** Follows the clock, so a pass also expires on an open or offline screen. */
export function usePassDisplay(pass: Pass): PassDisplay {
  const { t } = useTranslation();
  const validity = getPassValidity(pass, useServerTime(CLOCK_INTERVAL_MS));

  return {
    title: pass.guestName ?? pass.plate ?? '',
    icon: pass.plate ? 'car-outline' : 'account-outline',
    isActive: validity === 'valid' || validity === 'scheduled',
    chip: {
      label: t(`passes.validities.${validity}`),
      tone: VALIDITY_TONES[validity],
    },
  };
}
