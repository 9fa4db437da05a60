/**
 * Writes the launcher icons, splash screens, native colours and display name
 * from src/assets/logo.svg and operatorConfig. The output is committed.
 */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { operatorConfig } from '../src/config/operatorConfig';
import { type ColorName, COLORS, type ColorScheme } from '../src/theme/colors';

/** Lengths are in dp on Android and in points on iOS. */
interface IconLayout {
  canvasSize: number;
  logoSize: number;
  background?: { size: number; cornerRadius: number };
}

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Domivo/Images.xcassets';
const IOS_INFO_PLISTS = [
  'ios/Domivo/Info.plist',
  'ios/Domivo/Debug/Info.plist',
];

const ICON_BACKGROUND_COLOR = '#ffffff';
const TRANSPARENT_COLOR = '#00000000';

const LOGO_RASTER_SIZE_PX = 2048;
const SPLASH_LOGO_SIZE = 128;

/** Logo pixels at or above this grey level are cut out of the monochrome icon. */
const MONOCHROME_THRESHOLD = 150;

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** Launchers mask an adaptive icon, and keep at least a 66 dp circle. */
const ADAPTIVE_ICON: IconLayout = { canvasSize: 108, logoSize: 48 };
const LEGACY_ICON: IconLayout = {
  canvasSize: 48,
  logoSize: 32,
  background: { size: 42, cornerRadius: 8 },
};
const LEGACY_ROUND_ICON: IconLayout = {
  canvasSize: 48,
  logoSize: 30,
  background: { size: 44, cornerRadius: 22 },
};
/** Android 12 masks the 288 dp splash icon to a 192 dp circle. */
const ANDROID_SPLASH_ICON: IconLayout = {
  canvasSize: 288,
  logoSize: SPLASH_LOGO_SIZE,
};
const IOS_APP_ICON: IconLayout = { canvasSize: 1024, logoSize: 768 };

function readProjectFile(filePath: string): Promise<string> {
  return readFile(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

async function writeProjectFile(
  filePath: string,
  content: string | Buffer,
): Promise<void> {
  const absolutePath = path.join(PROJECT_DIRECTORY, filePath);
  await mkdir(path.dirname(absolutePath), { recursive: true });
  await writeFile(absolutePath, content);
}

function writeJson(filePath: string, value: object): Promise<void> {
  return writeProjectFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  const content = await image.png({ compressionLevel: 9 }).toBuffer();
  await writeProjectFile(filePath, content);
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function rasterizeLogo(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg))
    .resize(LOGO_RASTER_SIZE_PX, LOGO_RASTER_SIZE_PX, {
      fit: 'contain',
      background: TRANSPARENT_COLOR,
    })
    .png()
    .toBuffer();
}

/** Android tints a themed icon and uses only its alpha channel. */
async function createMonochromeLogo(logo: Buffer): Promise<Buffer> {
  const bilevelLogo = await sharp(logo)
    .flatten({ background: '#ffffff' })
    .threshold(MONOCHROME_THRESHOLD)
    .toBuffer();
  return sharp(bilevelLogo).unflatten().toBuffer();
}

/** Centres `logo` on a canvas, at `scale` pixels per unit of `layout`. */
async function renderIcon(
  logo: Buffer,
  layout: IconLayout,
  scale: number,
): Promise<Sharp> {
  const { canvasSize, logoSize, background } = layout;
  let backgroundMarkup = '';
  if (background) {
    const offset = (canvasSize - background.size) / 2;
    backgroundMarkup = `<rect x="${offset}" y="${offset}"
      width="${background.size}" height="${background.size}"
      rx="${background.cornerRadius}" fill="${ICON_BACKGROUND_COLOR}"/>`;
  }
  const canvasSvg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${canvasSize * scale}" height="${canvasSize * scale}"
    viewBox="0 0 ${canvasSize} ${canvasSize}">${backgroundMarkup}</svg>`;
  const scaledLogo = await sharp(logo)
    .resize(logoSize * scale)
    .toBuffer();
  const icon = await sharp(Buffer.from(canvasSvg))
    .composite([{ input: scaledLogo }])
    .toBuffer();
  return sharp(icon);
}

async function writeAndroidImages(logo: Buffer): Promise<void> {
  const monochromeLogo = await createMonochromeLogo(logo);
  const resources = [
    ['mipmap', 'ic_launcher', logo, LEGACY_ICON],
    ['mipmap', 'ic_launcher_round', logo, LEGACY_ROUND_ICON],
    ['mipmap', 'ic_launcher_foreground', logo, ADAPTIVE_ICON],
    ['mipmap', 'ic_launcher_monochrome', monochromeLogo, ADAPTIVE_ICON],
    ['drawable', 'splash_logo', logo, ANDROID_SPLASH_ICON],
  ] as const;
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const [type, name, sourceImage, layout] of resources) {
      await writePng(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        await renderIcon(sourceImage, layout, scale),
      );
    }
  }
}

function formatAndroidResources(elements: string[]): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Generated by `npm run build:brand`. -->',
    '<resources>',
    ...elements.map(element => `    ${element}`),
    '</resources>\n',
  ].join('\n');
}

async function writeAndroidValues(): Promise<void> {
  const formatThemeColors = (theme: ColorScheme): string[] => [
    `<color name="brand_primary">${COLORS[theme].primary}</color>`,
    `<color name="page_background">${COLORS[theme].page}</color>`,
  ];
  const appName = escapeXml(operatorConfig.name).replace(/['"@?\\]/g, '\\$&');
  await writeProjectFile(
    `${ANDROID_RESOURCES}/values/brand.xml`,
    formatAndroidResources([
      `<string name="app_name" translatable="false">${appName}</string>`,
      `<color name="ic_launcher_background">${ICON_BACKGROUND_COLOR}</color>`,
      ...formatThemeColors('light'),
    ]),
  );
  await writeProjectFile(
    `${ANDROID_RESOURCES}/values-night/brand.xml`,
    formatAndroidResources(formatThemeColors('dark')),
  );
}

function writeIosAssetContents(
  assetName: string,
  contents: object,
): Promise<void> {
  return writeJson(`${IOS_ASSET_CATALOG}/${assetName}/Contents.json`, {
    ...contents,
    info: { author: 'xcode', version: 1 },
  });
}

async function writeIosAppIcon(logo: Buffer): Promise<void> {
  const assetName = 'AppIcon.appiconset';
  const filename = 'AppIcon.png';
  const icon = await renderIcon(logo, IOS_APP_ICON, 1);
  await writePng(
    `${IOS_ASSET_CATALOG}/${assetName}/${filename}`,
    // The App Store rejects an icon that has an alpha channel.
    icon.flatten({ background: ICON_BACKGROUND_COLOR }),
  );
  await writeIosAssetContents(assetName, {
    images: [
      { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
    ],
  });
}

async function writeIosSplashLogo(logo: Buffer): Promise<void> {
  const assetName = 'SplashLogo.imageset';
  const images: object[] = [];
  for (const scale of [2, 3]) {
    const filename = `SplashLogo@${scale}x.png`;
    await writePng(
      `${IOS_ASSET_CATALOG}/${assetName}/${filename}`,
      sharp(logo).resize(SPLASH_LOGO_SIZE * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeIosAssetContents(assetName, { images });
}

function createIosColor(hexColor: string): object {
  if (!/^#[\da-f]{6}$/i.test(hexColor)) {
    throw new Error(`hexColor=${hexColor} does not have the format #rrggbb`);
  }
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2).toUpperCase()}`,
  );
  return {
    'color-space': 'srgb',
    components: { alpha: '1.000', blue, green, red },
  };
}

function writeIosColorSet(name: string, colorName: ColorName): Promise<void> {
  return writeIosAssetContents(`${name}.colorset`, {
    colors: [
      { color: createIosColor(COLORS.light[colorName]), idiom: 'universal' },
      {
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        color: createIosColor(COLORS.dark[colorName]),
        idiom: 'universal',
      },
    ],
  });
}

async function writeIosDisplayName(): Promise<void> {
  for (const plistPath of IOS_INFO_PLISTS) {
    const plist = await readProjectFile(plistPath);
    await writeProjectFile(
      plistPath,
      plist.replace(
        /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/,
        () => escapeXml(operatorConfig.name),
      ),
    );
  }
}

const logoSvg = (await readProjectFile('src/assets/logo.svg')).trim();
const logoPng = await rasterizeLogo(logoSvg);

await writeJson('src/assets/logo.json', { svg: logoSvg });
await writeAndroidImages(logoPng);
await writeAndroidValues();
await writeIosAppIcon(logoPng);
await writeIosSplashLogo(logoPng);
await writeIosColorSet('AccentColor', 'primary');
await writeIosColorSet('PageBackground', 'page');
await writeIosDisplayName();

console.log(`Wrote the brand assets of ${operatorConfig.name}.`);
