import {
  createParsedField,
  REQUEST_COMMENT_RULES,
  requestCommentSchema,
  type ServiceRequestCreation,
} from '@domivo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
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
import { useCreateServiceRequestMutation } from '../../services/endpoints/requestsApi';
import type { QueryResult } from '../../services/queryResult';
import type { Product } from './useRequestableProducts';

interface ServiceRequestFormProps {
  /** Selects the texts. */
  purpose: 'connect' | 'suspend' | 'change';
  /** The request's fields that the user does not enter. */
  fixedValues: Pick<ServiceRequestCreation, 'action' | 'tariffId'>;
  products: Product[];
  /** The query that `products` come from. */
  query: QueryResult;
  /** Preselects a product. */
  productId?: string;
  /** Renders what stands above the fields. */
  renderSummary?(selectedProductId: string): ReactNode;
}

/** The whole screen of a request about a service or a tariff. */
export function ServiceRequestForm({
  purpose,
  fixedValues,
  products,
  query,
  productId = '',
  renderSummary,
}: ServiceRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contractId = useContract().id;
  const today = useFormatter().getCurrentDate();
  const createRequest = useIdempotentMutation(
    useCreateServiceRequestMutation()[0],
  );
  const openRequests = (): void =>
    navigation.dispatch(StackActions.popTo('Requests'));

  const form = useDraftForm({
    draftKey: `serviceRequest/${contractId}/${purpose}/${fixedValues.tariffId ?? productId}`,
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
  const selectedProductId = useWatch({
    control: form.control,
    name: 'product',
  });
  const submitForm = form.createSubmitHandler(
    async ({ product, ...values }) => {
      await createRequest({
        ...values,
        ...fixedValues,
        contractId,
        [product.idField]: product.value,
      });
      form.clearDraft();
      showToast('success', t('services.requestSent'));
      openRequests();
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
          onPress={openRequests}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(`services.${purpose}.title`)}
      subtitle={t(`services.${purpose}.subtitle`)}
      footer={products.length > 0 && footer}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: products.length === 0,
          icon: 'router-wireless',
          title: t(`services.${purpose}.emptyTitle`),
          message: t('services.askSupport'),
          action: {
            label: t('support.write'),
            onPress: () =>
              navigation.dispatch(StackActions.replace('NewTicket')),
          },
        }}
      >
        {() => (
          <>
            {renderSummary?.(selectedProductId)}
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
                placeholder={t(
                  `services.${fixedValues.action}.commentPlaceholder`,
                )}
                rules={REQUEST_COMMENT_RULES}
              />
            </SectionCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
