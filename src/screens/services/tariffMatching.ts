import type { Service, Tariff } from '@domivo/domain';

/** Billing and the catalogue have no common id, so they match by name. */
export function isOnTariff(service: Service, tariff: Tariff): boolean {
  return service.kind === tariff.kind && service.tariffName === tariff.name;
}

export function canChangeToTariff(service: Service, tariff: Tariff): boolean {
  return service.kind === tariff.kind && !isOnTariff(service, tariff);
}
