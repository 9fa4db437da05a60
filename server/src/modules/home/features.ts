import type { FeatureId } from '@domivo/domain';
import type { Adapters } from '../../integrations/adapters';

/** Each feature, with the optional adapter that it needs. */
const REQUIRED_ADAPTERS: [FeatureId, keyof Adapters][] = [
  ['tv', 'mediaServer'],
  ['cameras', 'mediaServer'],
];

export function listUnavailableFeatures(adapters: Adapters): FeatureId[] {
  return REQUIRED_ADAPTERS.flatMap(([featureId, adapterName]) =>
    adapters[adapterName] ? [] : featureId,
  );
}
