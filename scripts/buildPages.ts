// Builds the pages that the server hosts, branded from operatorConfig.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type OutputFile } from 'esbuild';
import { operatorConfig } from '../src/config/operatorConfig';
import { COLORS, type ColorScheme } from '../src/theme/colors';

const PAGE_NAMES = ['login', 'payment-return', 'invalid-request'];
/** Safari 15 is the browser of the oldest iOS release that the app supports. */
const BROWSER_TARGETS = ['chrome90', 'firefox91', 'ios15'];
const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../server/pages');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../server/dist/pages');
const ASSET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'assets');

/** Declares the app's colours as custom properties: onPrimary is --on-primary. */
function formatThemeRule(selector: string, colorScheme: ColorScheme): string {
  const declarations = Object.entries(COLORS[colorScheme]).map(
    ([name, color]) =>
      `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${color}`,
  );
  return `${selector}{color-scheme:${colorScheme};${declarations.join(';')}}`;
}

/** A running server never reads a partly written `filePath`. */
async function writeFileAtomically(
  filePath: string,
  contents: string | Uint8Array,
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

async function bundleAssets(): Promise<OutputFile[]> {
  const { outputFiles } = await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: [
      ...PAGE_NAMES.map(name => ({ in: `entries/${name}.tsx`, out: name })),
      { in: 'styles/index.css', out: 'styles' },
    ],
    outdir: ASSET_DIRECTORY,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: BROWSER_TARGETS,
    define: { OPERATOR_NAME: JSON.stringify(operatorConfig.name) },
    banner: {
      css:
        formatThemeRule(':root', 'light') +
        formatThemeRule(':root[data-theme=dark]', 'dark'),
    },
    write: false,
  });
  return outputFiles;
}

const [assets, htmlTemplate] = await Promise.all([
  bundleAssets(),
  readFile(path.join(SOURCE_DIRECTORY, 'template.html'), 'utf8'),
  mkdir(ASSET_DIRECTORY, { recursive: true }),
]);
await Promise.all([
  ...assets.map(asset => writeFileAtomically(asset.path, asset.contents)),
  writeFileAtomically(
    path.join(ASSET_DIRECTORY, 'logo.svg'),
    operatorConfig.logoSvg,
  ),
  ...PAGE_NAMES.map(name =>
    writeFileAtomically(
      path.join(OUTPUT_DIRECTORY, `${name}.html`),
      htmlTemplate.replace('%PAGE_NAME%', name),
    ),
  ),
]);
