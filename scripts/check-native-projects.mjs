// Generates the iOS and Android projects in a temporary directory, which needs no SDK, and checks them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_FILES = ['app.config.js', 'assets', 'modules', 'package.json'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dueleaf-prebuild-'));

function runTool(...command) {
  return execFileSync('npx', command, { cwd: projectDirectory, encoding: 'utf8' });
}

function readProjectFile(name) {
  return readFileSync(path.join(projectDirectory, name), 'utf8');
}

function checkIosProject() {
  const plist = readProjectFile('ios/Dueleaf/Info.plist');
  assert.match(plist, /<key>UIApplicationSceneManifest<\/key>/);
  assert.match(plist, /<key>BGTaskSchedulerPermittedIdentifiers<\/key>/);
  assert.doesNotMatch(plist, /<string>audio<\/string>/);
  assert.match(readProjectFile('ios/Dueleaf/AppDelegate.swift'), /initializeReactHost/);
}

function checkAndroidProject() {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /READ_CONTACTS" tools:node="remove"/);
  assert.match(manifest, /WRITE_CONTACTS" tools:node="remove"/);
  const modules = runTool('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json');
  assert.match(modules, /com\.dueleaf\.phonepicker\.PhonePickerModule/);
}

try {
  for (const name of PROJECT_FILES) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool('expo', 'prebuild', '--no-install');
  checkIosProject();
  checkAndroidProject();
  console.log('The iOS and Android projects are configured as expected');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
