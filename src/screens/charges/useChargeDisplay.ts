import type { Charge, ChargeType, ServiceKind } from '@domivo/domain';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName, Tone } from '../../theme/colors';

const ICONS: Record<ServiceKind | ChargeType | 'discount', IconName> = {
  ...SERVICE_ICONS,
  charge: 'receipt-text-outline',
  discount: 'sale-outline',
  payment: 'credit-card-check-outline',
  refund: 'credit-card-refund-outline',
};

interface ChargeDisplay {
  icon: IconName;
  tone: Tone;
  title: string;
  typeName: string;
  /** The effect on the balance: a payment is "+350.00 ₽". */
  amount: string;
  amountColor: ColorName;
}

export function useChargeDisplay(charge: Charge): ChargeDisplay {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const isCredit = charge.amount < 0;
  const type = charge.type === 'charge' && isCredit ? 'discount' : charge.type;
  const chargedKind = type === 'charge' ? charge.serviceKind : null;
  const typeName = t(`charges.types.${type}`);

  return {
    icon: ICONS[chargedKind ?? type],
    tone: isCredit ? 'success' : 'primary',
    title: chargedKind ? t(`common.serviceKinds.${chargedKind}`) : typeName,
    typeName,
    amount: formatAmount(-charge.amount, { hasPlusSign: true }),
    amountColor: isCredit ? 'success' : 'text',
  };
}
