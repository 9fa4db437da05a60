import {
  type Barrier,
  formatPassCode,
  MAX_PAGE_SIZE,
  type PassRecord,
} from '@domivo/domain';
import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { SearchInput, useGetList, useTranslate } from 'react-admin';
import { useSession } from '../../api/useSession';
import { StatusField } from '../../components/fields';
import { Column, ListPage } from '../../components/lists';
import { useIntlLocale } from '../../i18n/useIntlLocale';
import { GuardButton } from './GuardButton';

const VALIDITY_REFRESH_INTERVAL_MS = 10_000;
const BUTTON_ROW_STYLE = { flexWrap: 'wrap', alignItems: 'center', gap: 1 };

function useBarriers(complexId: string): Barrier[] {
  const { data = [] } = useGetList<Barrier>(
    'guard-barriers',
    { filter: { complexId }, pagination: { page: 1, perPage: MAX_PAGE_SIZE } },
    { staleTime: VALIDITY_REFRESH_INTERVAL_MS },
  );
  return data;
}

function BarrierButtons({ complexId }: { complexId: string }): ReactNode {
  const translate = useTranslate();
  const barriers = useBarriers(complexId);
  return barriers.length === 0 ? null : (
    <Stack direction="row" sx={BUTTON_ROW_STYLE}>
      <Typography variant="body2" color="textSecondary">
        {translate('doors.openWithoutPass')}
      </Typography>
      {barriers.map(({ id, name }) => (
        <GuardButton key={id} text={name} path={`guard-barriers/${id}/open`} />
      ))}
    </Stack>
  );
}

function EntryButtons({ id, complexId }: PassRecord): ReactNode {
  const translate = useTranslate();
  const barriers = useBarriers(complexId);
  const path = `passes/${id}/record-entry`;
  return (
    <Stack direction="row" sx={BUTTON_ROW_STYLE}>
      {barriers.map(({ id: barrierId, name }) => (
        <GuardButton
          key={barrierId}
          isPrimary
          text={translate('doors.openBarrier', { name })}
          path={path}
          body={{ barrierId }}
        />
      ))}
      <GuardButton text={translate('doors.recordEntry')} path={path} />
    </Stack>
  );
}

/** The first line is emphasized, and empty ones are skipped. */
function TextLines({ lines }: { lines: (string | null)[] }): ReactNode {
  return lines.filter(Boolean).map((line, index) => (
    <Typography
      key={index}
      variant="body2"
      color={index === 0 ? 'textPrimary' : 'textSecondary'}
      sx={{ minWidth: 200, fontWeight: index === 0 ? 600 : undefined }}
    >
      {line}
    </Typography>
  ));
}

function PassHolder({
  plate,
  guestName,
  buildingAddress,
  flatNumber,
}: PassRecord): ReactNode {
  const translate = useTranslate();
  const address =
    buildingAddress &&
    translate('doors.flatAddress', { buildingAddress, flatNumber });
  return <TextLines lines={[plate, guestName, address]} />;
}

/** Times are in the building's zone, as the resident entered them. */
function PassPeriod({
  validFrom,
  validTo,
  lastEntryAt,
  timeZone,
}: PassRecord): ReactNode {
  const translate = useTranslate();
  const locale = useIntlLocale();
  const formatLine = (key: string, instant: string | null): string | null =>
    instant &&
    translate(key, {
      time: new Date(instant).toLocaleString(locale, {
        timeZone,
        dateStyle: 'medium',
        timeStyle: 'short',
      }),
    });
  return (
    <TextLines
      lines={[
        formatLine('doors.validTo', validTo) ?? translate('doors.permanent'),
        formatLine('doors.validFrom', validFrom),
        formatLine('doors.lastEntry', lastEntryAt),
      ]}
    />
  );
}

export function GuardPage(): ReactNode {
  const translate = useTranslate();
  const complexId = useSession()?.complexId;
  const searchInput = (
    <SearchInput
      key="q"
      source="q"
      placeholder={translate('doors.searchHint')}
      sx={{ minWidth: { sm: 300 } }}
      autoFocus
      alwaysOn
    />
  );

  return (
    <ListPage
      filters={[searchInput]}
      actions={complexId && <BarrierButtons complexId={complexId} />}
      queryOptions={{ refetchInterval: VALIDITY_REFRESH_INTERVAL_MS }}
      rowClick={false}
    >
      <Column<PassRecord>
        source="code"
        render={({ code }) => formatPassCode(code)}
        sx={{ whiteSpace: 'nowrap' }}
      />
      <Column source="validity">
        <StatusField
          source="validity"
          labelPrefix="doors.validities"
          tones={{
            valid: 'success',
            scheduled: 'warning',
            expired: 'error',
            revoked: 'error',
          }}
        />
      </Column>
      <Column<PassRecord>
        source="guestName"
        render={pass => <PassHolder {...pass} />}
      />
      <Column<PassRecord>
        source="validTo"
        render={pass => <PassPeriod {...pass} />}
      />
      <Column<PassRecord>
        label="doors.entry"
        sx={{ minWidth: 260 }}
        render={pass => pass.validity === 'valid' && <EntryButtons {...pass} />}
      />
    </ListPage>
  );
}
