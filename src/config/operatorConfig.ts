import logo from '../assets/logo.json';

export interface OperatorConfig {
  /** HTTPS address of the operator's Domivo server, without a trailing slash. */
  apiUrl: string;
  name: string;
  /** Markup of src/assets/logo.svg, written by `npm run build:brand`. */
  logoSvg: string;
  /** Each value needs a contrast of 4.5 against its theme's cards. */
  primaryColor: { light: string; dark: string };
  accentColor: string;
}

export const operatorConfig: OperatorConfig = {
  apiUrl: 'https://api.domivo.example',
  name: 'Domivo',
  logoSvg: logo.svg,
  primaryColor: { light: '#1565c0', dark: '#64b5f6' },
  accentColor: '#ff9800',
};
