// Checks what can be checked of the native code without a platform SDK. It needs ast-grep and ktlint on PATH.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

// Differs from the default, to show that nothing depends on that.
const APP_ID = 'org.example.news';
const EXCLUDED_PATHS = ['android', 'ios', '.env', '.expo', 'dist'];

const rootDirectory = resolve(fileURLToPath(import.meta.url), '../../..');
const mobileDirectory = join(rootDirectory, 'mobile');
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'elsesaid-prebuild-'));
const projectDirectory = join(temporaryDirectory, 'mobile');

function runCommand(command, ...commandArguments) {
  const path = `${join(rootDirectory, 'node_modules/.bin')}:${process.env.PATH}`;
  const variables = { APP_ID, APPLE_TEAM_ID: 'TEAMID0000', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const env = { ...process.env, ...variables, PATH: path };
  return execFileSync(command, commandArguments, { cwd: projectDirectory, env, encoding: 'utf8', stdio: 'pipe' });
}

function assertFileIncludes(path, ...expectedTexts) {
  const text = readFileSync(join(projectDirectory, path), 'utf8');
  for (const expectedText of expectedTexts) assert.ok(text.includes(expectedText), `${path} lacks ${expectedText}`);
}

function assertFilesExist(directory, ...names) {
  for (const name of names)
    assert.ok(existsSync(join(projectDirectory, directory, name)), `${directory} lacks ${name}`);
}

function assertAutolinked(platform, ...classNames) {
  const modules = runCommand('expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
  for (const className of classNames) assert.ok(modules.includes(`"${className}"`), `${className} is not linked`);
}

before(() => {
  const filter = (source) => !EXCLUDED_PATHS.includes(relative(mobileDirectory, source));
  cpSync(mobileDirectory, projectDirectory, { recursive: true, filter });
  symlinkSync(join(rootDirectory, 'node_modules'), join(temporaryDirectory, 'node_modules'));
  runCommand('expo', 'prebuild', '--no-install');
});

after(() => rmSync(temporaryDirectory, { recursive: true }));

describe('Android project', () => {
  const MAIN = 'android/app/src/main';
  const PROVIDER = `${MAIN}/res/xml/widgetprovider_headlines.xml`;

  it('declares the widget receiver', () => {
    assertFileIncludes(`${MAIN}/AndroidManifest.xml`, '<receiver android:name=".widget.Headlines"', 'APPWIDGET_UPDATE');
  });

  it('asks for a widget update every 30 minutes', () => {
    assertFileIncludes(PROVIDER, 'android:updatePeriodMillis="1800000"');
  });

  it('describes and previews a resizable widget in the picker', () => {
    assertFileIncludes(PROVIDER, 'android:description', '@drawable/headlines_preview', 'horizontal|vertical');
    assertFilesExist(`${MAIN}/res/drawable`, 'headlines_preview.png');
  });

  it('holds the widget’s fonts', () => {
    assertFilesExist(`${MAIN}/assets/fonts`, 'DMSans_500Medium.ttf', 'DMSans_700Bold.ttf');
  });

  it('registers the URL scheme', () => {
    assertFileIncludes(`${MAIN}/AndroidManifest.xml`, 'android:scheme="elsesaid"');
  });

  it('links the billing module', () => assertAutolinked('android', 'app.elsesaid.storebilling.StoreBillingModule'));

  it('has well-formed Kotlin', () => void runCommand('ktlint', 'modules/**/*.kt'));
});

describe('iOS project', () => {
  it('embeds the widget extension', () => {
    assertFileIncludes(
      'ios/Elsesaid.xcodeproj/project.pbxproj',
      'com.apple.product-type.app-extension',
      'HeadlinesWidget.appex in Embed',
      `PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widget;`,
    );
  });

  it('gives the app and the extension the same App Group', () => {
    assertFileIncludes('ios/Elsesaid/Elsesaid.entitlements', `<string>group.${APP_ID}</string>`);
    assertFileIncludes('ios/.targets/HeadlinesWidget/generated.entitlements', `<string>group.${APP_ID}</string>`);
  });

  it('holds the widget’s fonts', () => {
    assertFilesExist('targets/widget', 'DMSans_500Medium.ttf', 'DMSans_700Bold.ttf');
  });

  it('holds each colour that the widget names', () => {
    const source = readFileSync(join(projectDirectory, 'targets/widget/HeadlinesView.swift'), 'utf8');
    const colorSets = [...source.matchAll(/Color\("(.+?)"\)/g)].map(([, name]) => `${name}.colorset`);
    assertFilesExist('targets/widget/Assets.xcassets', 'theme-card.colorset', ...colorSets);
  });

  it('registers the URL scheme', () => assertFileIncludes('ios/Elsesaid/Info.plist', '<string>elsesaid</string>'));

  it('links the billing and App Group modules', () => {
    assertAutolinked('apple', 'StoreBillingModule', 'ExtensionStorageModule');
  });

  it('has well-formed Swift', () => {
    runCommand('ast-grep', 'scan', '--rule', join(rootDirectory, 'e2e/native/swiftSyntax.yml'), 'modules', 'targets');
  });
});
