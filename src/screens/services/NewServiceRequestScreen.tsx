import {
  createParsedField,
  REQUEST_COMMENT_RULES,
  requestCommentSchema,
} from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { MultilineField } from '../../components/form/MultilineField';
import { SelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreateServiceRequestMutation } from '../../services/endpoints/requestsApi';
import { useRequestableProducts } from './useRequestableProducts';

export function NewServiceRequestScreen({
  navigation,
  route,
}: RootScreenProps<'NewServiceRequest'>): ReactNode {
  const { action, productId = '' } = route.params;
  const { t } = useTranslation();
  const contractId = useContract().id;
  const today = useFormatter().getCurrentDate();
  const { products, query } = useRequestableProducts(action);
  const createRequest = useIdempotentMutation(
    useCreateServiceRequestMutation()[0],
  );

  const form = useDraftForm({
    draftKey: `serviceRequest/${contractId}/${action}/${productId}`,
    schema: z.object({
      product: createParsedField(id => {
        const value = products.find(product => product.value === id);
        return value ? { ok: true, value } : { ok: false, error: 'required' };
      }),
      desiredDate: z
        .string()
        .refine(date => date >= today, 'date_before_today'),
      comment: requestCommentSchema,
    }),
    defaultValues: { product: productId, desiredDate: today, comment: '' },
  });
  const submitForm = form.createSubmitHandler(
    async ({ product, ...values }) => {
      await createRequest({
        ...values,
        contractId,
        action,
        [product.idField]: product.value,
      });
      form.clearDraft();
      showToast('success', t('services.requestSent'));
      navigation.popTo('Requests');
    },
  );

  const footer = (
    <>
      <SubmitButton
        form={form}
        label={t('services.sendRequest')}
        onPress={submitForm}
      />
      {form.submitError?.code === 'already_requested' && (
        <Button
          isSmall
          variant="text"
          label={t('requests.view')}
          onPress={() => navigation.popTo('Requests')}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(`services.${action}.title`)}
      subtitle={t(`services.${action}.subtitle`)}
      footer={products.length > 0 && footer}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: products.length === 0,
          icon: 'router-wireless',
          title: t(`services.${action}.emptyTitle`),
          message: t('services.askSupport'),
          action: {
            label: t('support.write'),
            onPress: () => navigation.replace('NewTicket'),
          },
        }}
      >
        {() => (
          <SectionCard>
            <SelectField
              control={form.control}
              name="product"
              label={t('services.service')}
              placeholder={t('services.chooseService')}
              options={products}
            />
            <DateTimeField
              control={form.control}
              name="desiredDate"
              label={t('requests.desiredDate')}
              mode="date"
              minimum={today}
            />
            <MultilineField
              control={form.control}
              name="comment"
              label={t('requests.comment')}
              placeholder={t(`services.${action}.commentPlaceholder`)}
              rules={REQUEST_COMMENT_RULES}
            />
          </SectionCard>
        )}
      </QueryState>
    </Screen>
  );
}
