import type { FeaturedOffer } from '@domivo/domain';
import type { IconName } from '../../components/Icon';
import { SERVICE_ICONS } from '../../components/serviceIcons';

export function getOfferIcon({ serviceKind }: FeaturedOffer): IconName {
  return serviceKind ? SERVICE_ICONS[serviceKind] : 'gift-outline';
}
