// Each field reads `source` of the enclosing record.
import { addAmountSigns, selectLanguage } from '@domivo/domain';
import { formatPhone } from '@domivo/domain/phone';
import { Box, Chip, useTheme } from '@mui/material';
import type { MouseEvent, ReactNode } from 'react';
import {
  Link,
  useCanAccess,
  useFieldValue,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { useSession } from '../api/useSession';
import { BRAND, type Tone } from '../brand';
import { useIntlLocale } from '../i18n/useIntlLocale';

export const EMPTY_VALUE = '—';

interface FieldProps {
  source: string;
}

interface EnumFieldProps extends FieldProps {
  /** A value's translation key is `labelPrefix`.VALUE. */
  labelPrefix: string;
}

function FormattedField<Value>({
  source,
  formatValue,
}: FieldProps & {
  formatValue(value: Value, locale: string): string;
}): ReactNode {
  const value = useFieldValue({ source }) ?? null;
  const locale = useIntlLocale();
  return (
    <Box component="span" sx={{ whiteSpace: 'nowrap' }}>
      {value === null ? EMPTY_VALUE : formatValue(value, locale)}
    </Box>
  );
}

/** Shows an amount in the record's `currency`, or else in the operator's. */
export function AmountField({ source }: FieldProps): ReactNode {
  const operatorCurrency = useSession()?.currency ?? '';
  const currency = useRecordContext()?.currency ?? operatorCurrency;
  return (
    <FormattedField<number>
      source={source}
      formatValue={(amount, locale) => {
        const digits = Math.abs(amount).toLocaleString(locale, {
          minimumFractionDigits: 2,
        });
        return addAmountSigns(digits, amount, {
          currency,
          language: selectLanguage([locale]),
        });
      }}
    />
  );
}

/** Shows an instant in the browser's time zone. */
export function TimeField({ source }: FieldProps): ReactNode {
  return (
    <FormattedField<string>
      source={source}
      formatValue={(instant, locale) =>
        new Date(instant).toLocaleString(locale, {
          dateStyle: 'medium',
          timeStyle: 'short',
        })
      }
    />
  );
}

export function PhoneField({ source }: FieldProps): ReactNode {
  return <FormattedField source={source} formatValue={formatPhone} />;
}

export function EnumField({ source, labelPrefix }: EnumFieldProps): ReactNode {
  const translate = useTranslate();
  return (
    <FormattedField
      source={source}
      formatValue={value => translate(`${labelPrefix}.${value}`)}
    />
  );
}

/** A chip for an enum or a boolean. A value without a tone is muted. */
export function StatusField({
  tones,
  ...enumProps
}: EnumFieldProps & { tones: Partial<Record<string, Tone>> }): ReactNode {
  const value = useFieldValue(enumProps) ?? null;
  const colors = BRAND.colors[useTheme().palette.mode];
  if (value === null) {
    return EMPTY_VALUE;
  }
  const tone = tones[value] ?? 'muted';
  return (
    <Chip
      component="span"
      size="small"
      label={<EnumField {...enumProps} />}
      sx={{
        color: colors[tone],
        backgroundColor: colors[`${tone}Tint`],
        fontWeight: 600,
      }}
    />
  );
}

/** Shows a contract number, linked to the subscriber of the record's `contractId`. */
export function ContractField({ source }: FieldProps): ReactNode {
  const contractNumber = useFieldValue({ source }) ?? EMPTY_VALUE;
  const contractId = useRecordContext()?.contractId;
  const { canAccess } = useCanAccess({
    resource: 'subscribers',
    action: 'show',
  });
  return canAccess && contractId ? (
    <Link
      to={`/subscribers/${contractId}/show`}
      onClick={(event: MouseEvent) => event.stopPropagation()}
    >
      {contractNumber}
    </Link>
  ) : (
    contractNumber
  );
}
