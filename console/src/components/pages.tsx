// The server validates each form, and its field errors appear at the inputs.
import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import {
  Create,
  type CreateProps,
  DeleteButton,
  Edit,
  type EditProps,
  SaveButton,
  Show,
  type ShowProps,
  SimpleForm,
  Toolbar,
  TopToolbar,
} from 'react-admin';

/** An `aside` goes below the form. */
const FORM_PAGE_STYLE = {
  maxWidth: 640,
  '& .RaEdit-main': { display: 'block' },
};

type PageProps<Props> = Omit<Props, 'actions'> & {
  /** Buttons above the page, usually ActionButtons. */
  actions?: ReactNode;
};

interface RecordFormProps {
  children?: ReactNode;
  isDeletable?: boolean;
}

function RecordForm({ children, isDeletable }: RecordFormProps): ReactNode {
  const toolbar = (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton />
      {isDeletable && (
        <DeleteButton
          mutationMode="pessimistic"
          confirmColor="warning"
          size="medium"
        />
      )}
    </Toolbar>
  );
  return (
    <SimpleForm toolbar={toolbar} warnWhenUnsavedChanges sx={{ px: 3, pt: 3 }}>
      {children}
    </SimpleForm>
  );
}

export function CreatePage({ children, ...props }: CreateProps): ReactNode {
  return (
    <Create redirect="list" sx={FORM_PAGE_STYLE} {...props}>
      <RecordForm>{children}</RecordForm>
    </Create>
  );
}

export function EditPage({
  children,
  actions,
  isDeletable,
  ...props
}: PageProps<EditProps> & RecordFormProps): ReactNode {
  return (
    <Edit
      mutationMode="pessimistic"
      actions={
        actions ? <TopToolbar sx={{ mb: 1 }}>{actions}</TopToolbar> : false
      }
      sx={FORM_PAGE_STYLE}
      {...props}
    >
      <RecordForm isDeletable={isDeletable}>{children}</RecordForm>
    </Edit>
  );
}

/** A record's page. Its children are SectionCards. */
export function ShowPage({
  children,
  actions,
  ...props
}: PageProps<ShowProps>): ReactNode {
  return (
    <Show
      component="div"
      emptyWhileLoading
      actions={
        actions ? <TopToolbar sx={{ mb: 1 }}>{actions}</TopToolbar> : false
      }
      {...props}
    >
      <Stack spacing={2.5}>{children}</Stack>
    </Show>
  );
}
