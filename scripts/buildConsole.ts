import { build } from 'vite';
import { CONSOLE_VITE_CONFIG } from './consoleViteConfig';

await build(CONSOLE_VITE_CONFIG);
