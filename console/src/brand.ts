export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'error';

type SurfaceName = 'page' | 'bar' | 'card' | 'border' | 'inputBorder';
type ColorName = SurfaceName | Tone | `${Tone}Tint` | 'text' | 'onPrimary';

export interface Brand {
  name: string;
  logoUrl: string;
  colors: Record<'light' | 'dark', Record<ColorName, string>>;
}

/** The build replaces it with values from the app's operator config. */
declare const OPERATOR_BRAND: Brand;

export const BRAND = OPERATOR_BRAND;
