import {
  type AuditEntry,
  type StaffResourceName,
  toDecimalAmount,
} from '@domivo/domain';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import {
  RecordContextProvider,
  useGetRecordRepresentation,
  useRecordContext,
  useReference,
  useTranslate,
} from 'react-admin';
import { AmountField, EMPTY_VALUE, TimeField } from '../../components/fields';

const REFERENCED_RESOURCES: Record<string, StaffResourceName> = {
  barrierId: 'barriers',
  buildingId: 'buildings',
  complexId: 'complexes',
  entranceId: 'entrances',
  flatId: 'flats',
  previousFlatId: 'flats',
};

/** By field, or by resource and field. A value's translation key is PREFIX.VALUE. */
const LABEL_PREFIXES: Record<string, string> = {
  'accounts.role': 'staff.roles',
  'barriers.model': 'doors.models',
  'intercoms.model': 'doors.models',
  'meters.kind': 'meters.kinds',
  'tariffs.kind': 'serviceKinds',
  hiddenMenuIds: 'appSettings.menuEntries',
  passLimitScope: 'addresses.passLimitScopes',
  serviceKinds: 'serviceKinds',
  status: 'requests.statuses',
  topic: 'requests.topics',
};

/** Shows the record's current name, or its id after its deletion. */
function RecordName({
  reference,
  id,
}: {
  reference: string;
  id: string;
}): ReactNode {
  const { referenceRecord, isPending } = useReference({ reference, id });
  const getRepresentation = useGetRecordRepresentation(reference);
  return referenceRecord
    ? getRepresentation(referenceRecord)
    : !isPending && id;
}

function DetailValue({
  name,
  value,
}: {
  name: string;
  value: unknown;
}): ReactNode {
  const translate = useTranslate();
  const { resourceName, details } = useRecordContext() as AuditEntry;
  const reference = REFERENCED_RESOURCES[name];
  const labelPrefix =
    LABEL_PREFIXES[`${resourceName}.${name}`] ?? LABEL_PREFIXES[name];

  function formatValue(item: unknown): string {
    if (typeof item === 'object') {
      return Object.values(item ?? {})
        .map(formatValue)
        .join(', ');
    }
    const prefix = typeof item === 'boolean' ? 'ra.boolean' : labelPrefix;
    return prefix
      ? translate(`${prefix}.${item}`, { _: String(item) })
      : String(item);
  }

  if (reference && value) {
    return <RecordName reference={reference} id={String(value)} />;
  }
  // The log holds an amount in minor units.
  if (name === 'monthlyPrice') {
    return (
      <RecordContextProvider value={{ [name]: toDecimalAmount(Number(value)) }}>
        <AmountField source={name} />
      </RecordContextProvider>
    );
  }
  return name.endsWith('At') ? (
    <RecordContextProvider value={details}>
      <TimeField source={name} />
    </RecordContextProvider>
  ) : (
    formatValue(value) || EMPTY_VALUE
  );
}

/** The logged values of the enclosing audit entry. */
export function AuditDetails(): ReactNode {
  const translate = useTranslate();
  const { resourceName, recordId, details } = useRecordContext() as AuditEntry;
  return (
    <Box sx={{ py: 1, overflowWrap: 'anywhere' }}>
      {Object.entries({ ...details, ...(recordId && { ID: recordId }) }).map(
        ([name, value]) => (
          <div key={name}>
            <Box component="span" sx={{ color: 'text.secondary', mr: 1 }}>
              {translate(`resources.${resourceName}.fields.${name}`, {
                _: name,
              })}
            </Box>
            <DetailValue name={name} value={value} />
          </div>
        ),
      )}
    </Box>
  );
}
