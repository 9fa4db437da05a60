import { type ConsoleResource, MENU_AREAS } from './ConsoleResource';

const featureResources = import.meta.glob<ConsoleResource[]>(
  './features/*/resources.{ts,tsx}',
  { eager: true, import: 'resources' },
);

/** A resource that is named after its area leads it. */
function getMenuRank({ area, name }: ConsoleResource): number {
  return 2 * MENU_AREAS.indexOf(area) + (name === area ? 0 : 1);
}

export const RESOURCES = Object.values(featureResources)
  .flat()
  .sort((left, right) => getMenuRank(left) - getMenuRank(right));
