import type { ReactNode } from 'react';
import { SearchInput, useTranslate } from 'react-admin';
import { AmountField, PhoneField } from '../../components/fields';
import { Column, ListPage } from '../../components/lists';
import { ContractStatusField } from './ContractStatusField';

const BRIEF_FILTER = { isBrief: true };

export function SubscriberList(): ReactNode {
  const translate = useTranslate();
  const searchInput = (
    <SearchInput
      key="q"
      source="q"
      placeholder={translate('subscribers.searchHint')}
      sx={{ width: { sm: 420 } }}
      autoFocus
      alwaysOn
    />
  );
  return (
    <ListPage filters={[searchInput]} filter={BRIEF_FILTER}>
      <Column source="contractNumber" />
      <Column source="holderName" />
      <Column source="address" />
      <Column source="phone" field={PhoneField} />
      <Column source="balance" field={AmountField} align="right" />
      <Column source="status" field={ContractStatusField} />
    </ListPage>
  );
}
