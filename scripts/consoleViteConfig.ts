import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import type { Brand } from '../console/src/brand';
import { CONSOLE_DIRECTORY } from '../server/src/paths';
import { operatorConfig } from '../src/config/operatorConfig';
import { COLORS } from '../src/theme/colors';

const brand: Brand = {
  name: operatorConfig.name,
  logoUrl: `data:image/svg+xml,${encodeURIComponent(operatorConfig.logoSvg)}`,
  colors: COLORS,
};

export const CONSOLE_VITE_CONFIG: InlineConfig = {
  configFile: false,
  root: fileURLToPath(new URL('../console', import.meta.url)),
  base: '/console/',
  logLevel: 'error',
  clearScreen: false,
  plugins: [react()],
  define: { OPERATOR_BRAND: JSON.stringify(brand) },
  build: { outDir: CONSOLE_DIRECTORY, emptyOutDir: true },
};
