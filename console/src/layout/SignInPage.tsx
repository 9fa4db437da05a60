import { Box, Card, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import {
  Form,
  LocalesMenuButton,
  PasswordInput,
  TextInput,
  useLogin,
  useTranslate,
} from 'react-admin';
import { BRAND } from '../brand';
import { SubmitButton } from '../components/SubmitButton';
import { useSubmission } from '../components/useSubmission';

export function SignInPage(): ReactNode {
  const translate = useTranslate();
  const signIn = useLogin();
  const { submitForm, failureAlert } = useSubmission(values => signIn(values));

  return (
    <Box
      component="main"
      sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', p: 2 }}
    >
      <Card sx={{ width: '100%', maxWidth: 400, p: 4, textAlign: 'center' }}>
        <img src={BRAND.logoUrl} alt="" height={64} />
        <Typography variant="h5" component="h1">
          {BRAND.name}
        </Typography>
        <Typography color="textSecondary" sx={{ mb: 3 }}>
          {translate('console.title')}
        </Typography>
        <Form onSubmit={submitForm} disableInvalidFormNotification>
          {failureAlert}
          <TextInput
            source="username"
            label="ra.auth.username"
            autoComplete="username"
            autoFocus
          />
          <PasswordInput
            source="password"
            label="ra.auth.password"
            autoComplete="current-password"
          />
          <SubmitButton size="large" fullWidth sx={{ mb: 2 }}>
            {translate('ra.auth.sign_in')}
          </SubmitButton>
        </Form>
        <LocalesMenuButton />
      </Card>
    </Box>
  );
}
