/** A feature that needs an integration which an operator may not have. */
export type FeatureId = 'tv' | 'cameras' | 'calls';
