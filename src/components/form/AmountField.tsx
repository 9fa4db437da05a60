import { type AmountRange, getCurrencySign } from '@domivo/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { TextField, type TextFieldProps } from './TextField';

/** An amount in the contract's currency. The hint and the errors name `range`. */
export function AmountField<Input extends FieldValues, Output>({
  range,
  ...fieldProps
}: TextFieldProps<Input, Output> & { range: AmountRange }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useContract();
  const { formatAmount } = useFormatter();
  const limits = {
    minimum: formatAmount(range.minimum, { isCompact: true }),
    maximum: formatAmount(range.maximum, { isCompact: true }),
  };

  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      autoComplete="off"
      showsErrorWhileTyping
      suffix={getCurrencySign(currency)}
      hint={t('common.amountRange', limits)}
      errorValues={limits}
      {...fieldProps}
    />
  );
}
