import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { displayName, name as moduleName } from '../../app.json';
import { darkColors, lightColors } from '../../src/styles/colors';

const readText = filePath => readFileSync(`android/${filePath}`, 'utf8');
const readXml = filePath =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(`app/src/main/${filePath}`));

const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;
const buildScript = readText('app/build.gradle');
const mainActivity = readText(
  'app/src/main/java/com/obsteady/app/MainActivity.kt',
);

test("has the app's id, label and module name", () => {
  expect(buildScript).toContain('applicationId "com.obsteady.app"');
  expect(readXml('res/values/strings.xml').resources.string['#text']).toBe(
    displayName,
  );
  expect(mainActivity).toContain(`String = "${moduleName}"`);
});

test('declares the tel query that canOpenURL needs', () => {
  expect(manifest.queries.intent).toEqual({
    action: { name: 'android.intent.action.VIEW' },
    data: { scheme: 'tel' },
  });
});

test('declares only the INTERNET and VIBRATE permissions', () => {
  expect(manifest['uses-permission']).toEqual([
    { name: 'android.permission.INTERNET' },
    { name: 'android.permission.VIBRATE' },
  ]);
});

test('disables backup', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes every storage domain from %s',
  transport => {
    const rules = readXml('res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][transport]).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    });
  },
);

test('takes cleartext from the placeholder that only debug builds enable', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('rotates without recreating the activity', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges).toContain('orientation');
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('%s has the colors of the app theme', (directory, colors) => {
  expect(readXml(`res/${directory}/colors.xml`).resources.color).toEqual(
    expect.arrayContaining([
      { name: 'background', '#text': colors.background },
      { name: 'primary', '#text': colors.primary },
    ]),
  );
});

test('draws edge to edge', () => {
  expect(readText('gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('sets the fragment factory and the splash before super.onCreate', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+RNBootSplash\.init\(this, R\.style\.BootTheme\)\s+super\.onCreate/,
  );
  expect(application.activity.theme).toBe('@style/BootTheme');
});

test.each(['Cairo-Medium.ttf', 'MaterialDesignIcons.ttf'])(
  'packages %s under assets/fonts',
  fileName => {
    const [, assetDirectory] = buildScript.match(/assets\.srcDirs \+= "(.+)"/);

    expect(existsSync(`android/app/${assetDirectory}/fonts/${fileName}`)).toBe(
      true,
    );
  },
);

test.each(['background', 'foreground', 'monochrome'])(
  'has an adaptive icon %s layer',
  layer => {
    const icon = readXml('res/mipmap-anydpi-v26/ic_launcher.xml');
    const imagePath = icon['adaptive-icon'][layer].drawable.replace(
      '@mipmap',
      'android/app/src/main/res/mipmap-xxxhdpi',
    );

    expect(existsSync(`${imagePath}.png`)).toBe(true);
  },
);

test('checks the release settings after loading .env', () => {
  expect(buildScript).toMatch(
    /dotenv\.gradle"\s+apply from: "checkReleaseSettings\.gradle"/,
  );
});

test('never signs a release with the debug key', () => {
  expect(buildScript.match(/signingConfig \S+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
});
