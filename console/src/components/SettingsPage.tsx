import { SETTINGS_RECORD_ID } from '@domivo/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useGetResourceLabel, useResourceContext } from 'react-admin';
import { EditPage } from './pages';

/** The `list` of a resource that has exactly one record. */
export function SettingsPage({ children }: PropsWithChildren): ReactNode {
  const getResourceLabel = useGetResourceLabel();
  const title = getResourceLabel(useResourceContext() ?? '');
  return (
    <EditPage id={SETTINGS_RECORD_ID} title={title} redirect={false}>
      {children}
    </EditPage>
  );
}
