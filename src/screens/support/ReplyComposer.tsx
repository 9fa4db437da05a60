import { TICKET_REPLY_RULES, ticketReplySchema } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import { useReplyToTicketMutation } from '../../services/endpoints/requestsApi';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function ReplyComposer({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const sendReply = useIdempotentMutation(useReplyToTicketMutation()[0]);
  const form = useDraftForm({
    draftKey: `ticketReply/${ticketId}`,
    schema: ticketReplySchema,
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const submitForm = form.createSubmitHandler(async ({ text }) => {
    await sendReply({ ticketId, text });
    form.discardChanges();
  });
  const isValid = form.parsedValues !== undefined;

  return (
    <>
      <ErrorNotice error={form.submitError} />
      {fieldState.error?.message === 'too_long' && (
        <Notice
          tone="error"
          message={t('support.replyTooLong', {
            maxLength: TICKET_REPLY_RULES.maxLength,
          })}
        />
      )}
      <Row gap="sm" style={styles.row}>
        <TextInput
          multiline
          aria-label={t('support.reply')}
          placeholder={t('support.reply')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          value={field.value}
          // A success clears the field. `readOnly` would close the keyboard.
          onChangeText={text => !form.isSubmitting && field.onChange(text)}
          style={[
            styles.input,
            { color: colors.text, borderColor: colors.inputBorder },
          ]}
        />
        <Touchable
          aria-label={t('support.send')}
          disabled={!isValid || form.isSubmitting}
          style={[
            styles.sendButton,
            { backgroundColor: isValid ? colors.primary : colors.mutedTint },
          ]}
          onPress={submitForm}
        >
          {form.isSubmitting ? (
            <Spinner color="onPrimary" />
          ) : (
            <Icon
              name="send"
              size={20}
              color={isValid ? 'onPrimary' : 'muted'}
            />
          )}
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: RADIUS.xl,
    fontSize: TYPOGRAPHY.subtitle.fontSize,
  },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.round,
  },
});
