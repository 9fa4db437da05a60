import { hasStaffPermission } from '@domivo/domain';
import { ListSubheader } from '@mui/material';
import type { ReactNode } from 'react';
import { Menu, useSidebarState, useTranslate } from 'react-admin';
import { useSession } from '../api/useSession';
import { RESOURCES } from '../resources';

const AREA_STYLE = {
  background: 'none',
  fontSize: 12,
  lineHeight: 2,
  px: 3,
  pt: 1.5,
};

export function ConsoleMenu(): ReactNode {
  const translate = useTranslate();
  const session = useSession();
  const [isOpen] = useSidebarState();
  const resources = RESOURCES.filter(
    ({ name, list }) =>
      list && session && hasStaffPermission(session.role, name, 'read'),
  );

  return (
    <Menu>
      {resources.flatMap(({ name, area }, index) => [
        isOpen && area !== resources[index - 1]?.area && (
          <ListSubheader
            key={`area-${area}`}
            role="presentation"
            disableSticky
            sx={AREA_STYLE}
          >
            {translate(`areas.${area}`)}
          </ListSubheader>
        ),
        <Menu.ResourceItem key={name} name={name} />,
      ])}
    </Menu>
  );
}
