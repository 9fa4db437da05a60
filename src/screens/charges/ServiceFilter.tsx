import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useContract } from '../../hooks/useAccount';
import { useGetServicesQuery } from '../../services/endpoints/servicesApi';

interface ServiceFilterProps {
  /** Undefined stands for all services. */
  serviceId: string | undefined;
  onSelect(serviceId: string | undefined): void;
}

export function ServiceFilter({
  serviceId,
  onSelect,
}: ServiceFilterProps): ReactNode {
  const { t } = useTranslation();
  const { currentData } = useGetServicesQuery(useContract().id);
  const services = currentData?.items ?? [];

  const serviceTabs = services.map(({ id, kind, tariffName }) => {
    const isKindShared = services.some(
      other => other.kind === kind && other.id !== id,
    );
    return {
      value: id,
      label: isKindShared ? tariffName : t(`common.serviceKinds.${kind}`),
    };
  });

  return (
    <UnderlineTabs
      label={t('charges.filter')}
      tabs={[
        { value: undefined, label: t('charges.allServices') },
        ...serviceTabs,
      ]}
      selectedValue={serviceId}
      onSelect={onSelect}
    />
  );
}
