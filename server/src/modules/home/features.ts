import { type FeatureId, MINUTE_MS } from '@domivo/domain';
import { createProcessCache, type ProcessCache } from '../../processCache';
import type { ServerContext } from '../../ServerContext';
import { intercoms } from '../doors/tables';

/** Lists the features for which the operator has no integration or equipment. */
export function createUnavailableFeatureCache({
  callGateway,
  database,
  mediaServer,
}: ServerContext): ProcessCache<FeatureId[], void> {
  return createProcessCache(MINUTE_MS, async () => {
    const featureIds: FeatureId[] = mediaServer ? [] : ['tv', 'cameras'];
    // Without a call gateway, a panel still opens its door.
    if (!callGateway && (await database.$count(intercoms)) === 0) {
      featureIds.push('intercoms');
    }
    return featureIds;
  });
}
