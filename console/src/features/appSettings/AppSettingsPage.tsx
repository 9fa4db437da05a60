import { HIDEABLE_MENU_IDS } from '@domivo/domain';
import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { EnumGroupInput } from '../../components/inputs';
import { SettingsPage } from '../../components/SettingsPage';

export function AppSettingsPage(): ReactNode {
  return (
    <SettingsPage>
      <TextInput source="minimumVersion" helperText="appSettings.versionHint" />
      <TextInput source="androidStoreUrl" placeholder="https://" />
      <TextInput source="iosStoreUrl" placeholder="https://" />
      <EnumGroupInput
        source="hiddenMenuIds"
        values={HIDEABLE_MENU_IDS}
        labelPrefix="appSettings.menuEntries"
        helperText="appSettings.menuHint"
      />
    </SettingsPage>
  );
}
