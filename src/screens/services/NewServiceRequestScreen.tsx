import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ServiceRequestForm } from './ServiceRequestForm';
import { useRequestableProducts } from './useRequestableProducts';

export function NewServiceRequestScreen({
  route,
}: RootScreenProps<'NewServiceRequest'>): ReactNode {
  const { action, productId } = route.params;
  return (
    <ServiceRequestForm
      {...useRequestableProducts(action)}
      purpose={action}
      fixedValues={{ action }}
      productId={productId}
    />
  );
}
