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
  useNotify,
} from 'react-admin';
import { LoadFailure } from './LoadFailure';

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

/** After any failure, react-admin reports a missing record and leaves the page. */
function useQueryErrorHandler(): (error: Error) => void {
  const notify = useNotify();
  return error => notify(error.message, { type: 'error' });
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
      queryOptions={{ onError: useQueryErrorHandler() }}
      render={query =>
        query.record ? (
          <RecordForm isDeletable={isDeletable}>{children}</RecordForm>
        ) : (
          <LoadFailure {...query} />
        )
      }
      {...props}
    />
  );
}

/** A record's page. Its children are SectionCards. */
export function ShowPage({
  children,
  actions,
  queryOptions,
  ...props
}: PageProps<ShowProps>): ReactNode {
  return (
    <Show
      component="div"
      emptyWhileLoading
      actions={
        actions ? <TopToolbar sx={{ mb: 1 }}>{actions}</TopToolbar> : false
      }
      queryOptions={{ onError: useQueryErrorHandler(), ...queryOptions }}
      render={query =>
        query.record ? (
          <Stack spacing={2.5}>{children}</Stack>
        ) : (
          <LoadFailure {...query} />
        )
      }
      {...props}
    />
  );
}
