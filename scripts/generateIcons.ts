import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { lightColors } from '../src/styles/colors';

const MARK_PATH = 'src/assets/brand/mark.svg';
const IOS_ICON_PATH =
  'ios/OBSteady/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SPLASH_OUTPUT_DIRECTORY = 'build/splash';

const { brand, brandDark, onBrand } = lightColors;

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
const SPLASH_LOGO_SIZE_DP = 112;

/** Wraps `layers` in a 100 x 100 viewBox, so that their lengths are percentages. */
const createSvg = (...layers: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    <linearGradient id="brand" x2="0.4" y2="1">
      <stop stop-color="${brand}"/>
      <stop offset="1" stop-color="${brandDark}"/>
    </linearGradient>
    ${layers.join('')}
  </svg>`;

const drawBackground = (fill: string, cornerRadius: number): string =>
  `<rect width="100" height="100" rx="${cornerRadius}" fill="${fill}"/>`;

const drawMark = (color: string, size: number): string => {
  const offset = (100 - size) / 2;
  return readFileSync(MARK_PATH, 'utf8').replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" color="${color}" `,
  );
};

// The App Store rejects an icon with an alpha channel; iOS rounds the corners.
const writeIosIcon = async (): Promise<void> => {
  const svg = createSvg(
    drawBackground('url(#brand)', 0),
    drawMark(onBrand, 82),
  );
  await sharp(Buffer.from(svg)).removeAlpha().toFile(IOS_ICON_PATH);
};

const writeAndroidIcon = async (
  resourceName: string,
  sizeDp: number,
  svg: string,
): Promise<void> => {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const directory = path.join(
      ANDROID_RESOURCE_DIRECTORY,
      `mipmap-${density}`,
    );
    mkdirSync(directory, { recursive: true });
    await sharp(Buffer.from(svg))
      .resize(sizeDp * scale)
      .toFile(path.join(directory, `${resourceName}.png`));
  }
};

const writeAndroidIcons = async (): Promise<void> => {
  await writeAndroidIcon(
    'ic_launcher',
    LEGACY_ICON_SIZE_DP,
    createSvg(drawBackground('url(#brand)', 22), drawMark(onBrand, 82)),
  );
  await writeAndroidIcon(
    'ic_launcher_background',
    ADAPTIVE_ICON_SIZE_DP,
    createSvg(drawBackground('url(#brand)', 0)),
  );
  // Launcher masks preserve only the central circle of 66 dp.
  await writeAndroidIcon(
    'ic_launcher_foreground',
    ADAPTIVE_ICON_SIZE_DP,
    createSvg(drawMark(onBrand, 52)),
  );
};

const writeSplashScreens = (): void => {
  const logoPath = path.join(SPLASH_OUTPUT_DIRECTORY, 'logo.svg');
  mkdirSync(SPLASH_OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    logoPath,
    createSvg(drawBackground(onBrand, 24), drawMark(brand, 88)),
  );
  execFileSync(
    'react-native-bootsplash',
    [
      'generate',
      logoPath,
      '--platforms=android,ios',
      `--background=${brandDark}`,
      `--logo-width=${SPLASH_LOGO_SIZE_DP}`,
      `--assets-output=${SPLASH_OUTPUT_DIRECTORY}`,
    ],
    { stdio: 'inherit' },
  );
};

const generateIcons = async (): Promise<void> => {
  await writeIosIcon();
  await writeAndroidIcons();
  writeSplashScreens();
};

generateIcons();
