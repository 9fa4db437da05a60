/** The ids of the app's shortcuts that staff can hide. They never change. */
export const HIDEABLE_MENU_IDS = [
  'autopay',
  'tv',
  'cameras',
  'intercoms',
  'barriers',
  'passes',
  'complex',
  'doorLog',
  'services',
  'support',
  'requests',
  'offers',
] as const;

/** A feature that staff can hide, or whose integration an operator may lack. */
export type FeatureId = (typeof HIDEABLE_MENU_IDS)[number];
