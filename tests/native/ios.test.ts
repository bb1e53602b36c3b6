import { existsSync, readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { displayName, name as moduleName } from '../../app.json';

const readText = filePath => readFileSync(`ios/OBSteady/${filePath}`, 'utf8');

const infoPlist = plist.parse(readText('Info.plist'));
const project = xcode
  .project('ios/OBSteady.xcodeproj/project.pbxproj')
  .parseSync();
const { uuid: targetId, firstTarget: target } = project.getFirstTarget();
const resourceNames = project
  .pbxResourcesBuildPhaseObj(targetId)
  .files.map(file => file.comment.replace(' in Resources', ''));
const fontFileNames = readdirSync('src/assets/fonts').filter(fileName =>
  fileName.endsWith('.ttf'),
);

test("has the app's display name and module name", () => {
  expect(infoPlist.CFBundleDisplayName).toBe(displayName);
  expect(readText('AppDelegate.swift')).toContain(
    `withModuleName: "${moduleName}"`,
  );
});

test.each(['Debug', 'Release'])(
  '%s builds com.obsteady.app for iPhone and iPad',
  configuration => {
    const getSetting = key => project.getBuildProperty(key, configuration);

    expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('com.obsteady.app');
    expect(getSetting('TARGETED_DEVICE_FAMILY')).toBe('"1,2"');
  },
);

test('declares the tel scheme that canOpenURL needs', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
});

test('supports all four orientations', () => {
  expect(new Set(infoPlist.UISupportedInterfaceOrientations).size).toBe(4);
});

test('has no App Transport Security exception', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('excludes stored data from backup', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('requests no permission', () => {
  expect(Object.keys(infoPlist).join()).not.toContain('UsageDescription');
});

test('registers every font', () => {
  expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
});

test('copies every font into the app', () => {
  const fontDirectory = project.pbxGroupByName('Fonts').path;

  expect(resourceNames).toEqual(expect.arrayContaining(fontFileNames));
  expect(existsSync(`ios/${fontDirectory}/Cairo-Medium.ttf`)).toBe(true);
});

test('shows the splash storyboard until the app hides it', () => {
  expect(infoPlist.UILaunchStoryboardName).toBe('BootSplash');
  expect(resourceNames).toContain('BootSplash.storyboard');
  expect(readText('AppDelegate.swift')).toContain(
    'initWithStoryboard("BootSplash"',
  );
});

test('ships a privacy manifest that declares no tracking', () => {
  const privacyManifest = plist.parse(readText('PrivacyInfo.xcprivacy'));

  expect(resourceNames).toContain('PrivacyInfo.xcprivacy');
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test('has a 1024-pixel icon without an alpha channel', () => {
  const png = readFileSync(
    'ios/OBSteady/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const rgbColorType = 2;

  // Offsets of the IHDR chunk's fields.
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
});

test('checks API_BASE_URL in a build phase', () => {
  expect(target.buildPhases.map(phase => phase.comment)).toContain(
    'Check API_BASE_URL',
  );
});
