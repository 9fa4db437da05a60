import {
  MAX_TARIFF_ATTRIBUTE_COUNT,
  SERVICE_KINDS,
  TARIFF_PRICE_RANGE,
} from '@domivo/domain';
import type { ReactNode } from 'react';
import {
  ArrayInput,
  BooleanInput,
  SimpleFormIterator,
  TextInput,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { AmountField, EnumField, StatusField } from '../../components/fields';
import { AmountInput, EnumInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

const KIND_PROPS = { source: 'kind', labelPrefix: 'serviceKinds' };

const FILTERS = [
  SEARCH_FILTER,
  <EnumInput key="kind" {...KIND_PROPS} values={SERVICE_KINDS} alwaysOn />,
];

export function TariffList(): ReactNode {
  return (
    <ListPage filters={FILTERS}>
      <Column source="name" />
      <Column source="kind">
        <EnumField {...KIND_PROPS} />
      </Column>
      <Column source="description" />
      <Column source="monthlyPrice" field={AmountField} align="right" />
      <Column label="fields.status">
        <StatusField
          source="isPublished"
          labelPrefix="tariffs.isPublished"
          tones={{ true: 'success' }}
        />
      </Column>
    </ListPage>
  );
}

function TariffInputs(): ReactNode {
  const attributeCount = useWatch({ name: 'attributes' })?.length ?? 0;
  return (
    <>
      <EnumInput {...KIND_PROPS} values={SERVICE_KINDS} isRequired />
      <TextInput source="name" helperText="tariffs.nameHint" isRequired />
      <AmountInput
        source="monthlyPrice"
        range={TARIFF_PRICE_RANGE}
        isRequired
      />
      <TextInput source="description" parse={text => text} multiline />
      <ArrayInput source="attributes" defaultValue={[]}>
        <SimpleFormIterator
          inline
          disableClear
          disableAdd={attributeCount >= MAX_TARIFF_ATTRIBUTE_COUNT}
        >
          <TextInput source="label" label="tariffs.attributeLabel" />
          <TextInput source="value" label="tariffs.attributeValue" />
        </SimpleFormIterator>
      </ArrayInput>
      <BooleanInput source="isPublished" defaultValue />
    </>
  );
}

export function TariffCreation(): ReactNode {
  return (
    <CreatePage>
      <TariffInputs />
    </CreatePage>
  );
}

export function TariffEditor(): ReactNode {
  return (
    <EditPage isDeletable>
      <TariffInputs />
    </EditPage>
  );
}
