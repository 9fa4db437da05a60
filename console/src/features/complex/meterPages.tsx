import { METER_KINDS, type MeterRecord } from '@domivo/domain';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import {
  BooleanInput,
  RecordField,
  TextInput,
  useLocaleState,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { EnumField, StatusField, TimeField } from '../../components/fields';
import { EnumInput, RecordInput } from '../../components/inputs';
import { Column, ListPage } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { DetailGrid } from '../../components/SectionCard';
import { BuildingField, FLAT_FILTERS } from './flatParts';
import { ReadingExportButton } from './ReadingExportButton';

const KIND_PROPS = { source: 'kind', labelPrefix: 'meters.kinds' };

const FILTERS = [
  ...FLAT_FILTERS,
  <EnumInput key="kind" {...KIND_PROPS} values={METER_KINDS} alwaysOn />,
];

function KindField(): ReactNode {
  return <EnumField {...KIND_PROPS} />;
}

function LastValueField(): ReactNode {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const meter = useRecordContext<MeterRecord>();
  const digits = meter?.lastValue.toLocaleString(language, {
    useGrouping: false,
  });
  return `${digits}\u00a0${translate(`meters.units.${meter?.kind}`)}`;
}

export function MeterList(): ReactNode {
  return (
    <ListPage filters={FILTERS} actions={<ReadingExportButton />}>
      <Column source="buildingAddress" field={BuildingField} />
      <Column source="flatNumber" />
      <Column source="kind" field={KindField} />
      <Column source="serial" />
      <Column source="lastValue" field={LastValueField} align="right" />
      <Column source="lastTakenAt" field={TimeField} />
      <Column label="fields.status">
        <StatusField
          source="isActive"
          labelPrefix="meters.isActive"
          tones={{ true: 'success' }}
        />
      </Column>
    </ListPage>
  );
}

export function MeterCreation(): ReactNode {
  return (
    <CreatePage>
      <RecordInput source="flatId" reference="flats" isRequired />
      <EnumInput {...KIND_PROPS} values={METER_KINDS} isRequired />
      <TextInput source="serial" isRequired />
      <TextInput source="value" isRequired />
    </CreatePage>
  );
}

function ReadingButton({
  isCorrection,
}: {
  isCorrection?: boolean;
}): ReactNode {
  const lastReadingId = useRecordContext<MeterRecord>()?.lastReadingId;
  return (
    <ActionButton
      action="record-reading"
      label={isCorrection ? 'meters.correctReading' : 'meters.addReading'}
      defaultValues={isCorrection ? { correctedReadingId: lastReadingId } : {}}
    >
      <TextInput source="value" autoComplete="off" isRequired />
      <BooleanInput source="isJumpConfirmed" />
    </ActionButton>
  );
}

export function MeterEditor(): ReactNode {
  const actions = (
    <>
      <ReadingButton />
      <ReadingButton isCorrection />
    </>
  );
  return (
    <EditPage actions={actions}>
      <Box sx={{ width: '100%', mb: 3 }}>
        <DetailGrid>
          <RecordField source="buildingAddress" field={BuildingField} />
          <RecordField source="flatNumber" />
          <RecordField source="lastValue" field={LastValueField} />
          <RecordField source="lastTakenAt" field={TimeField} />
          <RecordField source="kind" field={KindField} />
        </DetailGrid>
      </Box>
      <TextInput source="serial" isRequired />
      <BooleanInput source="isActive" helperText="meters.retirementHint" />
    </EditPage>
  );
}
