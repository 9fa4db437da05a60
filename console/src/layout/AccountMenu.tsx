import KeyIcon from '@mui/icons-material/KeyOutlined';
import { ListItemIcon, ListItemText, MenuItem } from '@mui/material';
import { type ReactNode, useState } from 'react';
import {
  Logout,
  PasswordInput,
  useGetIdentity,
  useLogout,
  useNotify,
  useTranslate,
  UserMenu,
  useUserMenu,
} from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import { FormDialog } from '../components/FormDialog';
import { NewPasswordInput } from '../components/inputs';

function ChangePasswordItem({ onClick }: { onClick(): void }): ReactNode {
  const translate = useTranslate();
  const userMenu = useUserMenu();
  return (
    <MenuItem
      onClick={() => {
        userMenu?.onClose();
        onClick();
      }}
    >
      <ListItemIcon>
        <KeyIcon fontSize="small" />
      </ListItemIcon>
      <ListItemText>{translate('console.changePassword')}</ListItemText>
    </MenuItem>
  );
}

export function AccountMenu(): ReactNode {
  const { identity } = useGetIdentity();
  const signOut = useLogout();
  const notify = useNotify();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <UserMenu label={identity?.fullName}>
        <ChangePasswordItem onClick={() => setIsDialogOpen(true)} />
        <Logout
          onClick={() =>
            signOut(null, undefined, false).catch(error =>
              notify(error.message, { type: 'error' }),
            )
          }
        />
      </UserMenu>
      {isDialogOpen && (
        <FormDialog
          label="console.changePassword"
          successMessage="console.passwordChanged"
          onSubmit={values => sendRequest('POST', 'session/password', values)}
          onClose={() => setIsDialogOpen(false)}
        >
          <PasswordInput
            source="currentPassword"
            label="console.currentPassword"
            autoComplete="current-password"
            isRequired
          />
          <NewPasswordInput />
        </FormDialog>
      )}
    </>
  );
}
