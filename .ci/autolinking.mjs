// Holds the output of `react-native config` against the dependencies that have native code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const ANDROID_ONLY = ['react-native-vision-camera-barcode-scanner'];

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { project, dependencies } = readJson(process.argv[2]);

const native = Object.keys(readJson('package.json').dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some((file) =>
      file.endsWith('.podspec'),
    ),
);
const expected = {
  android: native,
  ios: native.filter((name) => !ANDROID_ONLY.includes(name)),
};

assert.equal(project.android.applicationId, 'com.keygreet.app');
assert.match(project.ios.xcodeProject.name, /^Keygreet\./);

for (const [platform, names] of Object.entries(expected)) {
  const linked = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms[platform],
  );
  assert.deepEqual(linked.toSorted(), names.toSorted());
  console.log(`${platform}: ${linked.length} native libraries are linked`);
}
