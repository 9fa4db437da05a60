import type { AuditEntry } from '@domivo/domain';
import type { ReactNode } from 'react';
import {
  Link,
  SelectInput,
  useGetPathForRecord,
  useRecordContext,
  useResourceDefinitions,
  useGetResourceLabel,
  useTranslate,
} from 'react-admin';
import { TimeField } from '../../components/fields';
import { RecordInput } from '../../components/inputs';
import { Column, ListPage } from '../../components/lists';
import { AuditDetails } from './AuditDetails';

/** Names the changed resource, and links to the record if that has a page. */
function ResourceField(): ReactNode {
  const getResourceLabel = useGetResourceLabel();
  const { resourceName, recordId, action } = useRecordContext() as AuditEntry;
  const path = useGetPathForRecord({
    resource: resourceName,
    record: { id: recordId ?? '' },
  });
  const label = getResourceLabel(resourceName, 1);
  return path && recordId && action !== 'delete' ? (
    <Link to={path}>{label}</Link>
  ) : (
    label
  );
}

export function AuditLog(): ReactNode {
  const translate = useTranslate();
  const getResourceLabel = useGetResourceLabel();
  const resourceChoices = Object.keys(useResourceDefinitions()).map(id => ({
    id,
    name: getResourceLabel(id, 2),
  }));
  const filters = [
    <RecordInput
      key="account"
      source="accountId"
      reference="accounts"
      alwaysOn
    />,
    <SelectInput
      key="resource"
      source="resourceName"
      choices={resourceChoices}
      translateChoice={false}
      alwaysOn
    />,
  ];

  return (
    <ListPage
      filters={filters}
      expand={AuditDetails}
      isRowExpandable={entry =>
        entry.recordId !== null || Object.keys(entry.details).length > 0
      }
      rowClick="expand"
    >
      <Column source="createdAt" field={TimeField} />
      <Column<AuditEntry>
        source="accountId"
        render={entry => entry.accountName ?? translate('staff.serverCommand')}
      />
      <Column source="resourceName" field={ResourceField} />
      <Column<AuditEntry>
        source="action"
        render={({ action }) =>
          translate(`auditActions.${action}`, { _: action })
        }
      />
    </ListPage>
  );
}
