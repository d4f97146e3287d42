// What the oldest browsers in the app's `browserslist` lack, by MDN's compatibility data.
// JavaScript, since ESLint's configuration imports it.
import { createRequire } from 'node:module';
import browserslist from 'browserslist';

const require = createRequire(import.meta.url);
const data = require('@mdn/browser-compat-data');

/** MDN's names. Browserslist knows only the newest version on Android, so the desktop's stands for both. */
const MDN_NAMES = {
  ios_saf: ['safari_ios'],
  chrome: ['chrome', 'chrome_android'],
  firefox: ['firefox', 'firefox_android'],
};

/** The data also lists events, parameters and behaviours, with underscores. */
const MEMBER = /^([a-zA-Z\d]+)(_static)?$/;

/** Such as `{ safari_ios: 16.4 }`. */
export const oldestVersions = {};
for (const entry of browserslist(require('../../apps/mobile/package.json').browserslist)) {
  const [browser, version] = entry.split(' ');
  for (const name of MDN_NAMES[browser]) {
    oldestVersions[name] = Math.min(oldestVersions[name] ?? Infinity, parseFloat(version));
  }
}

const reached = (release, version) => !!release && parseFloat(release.replace('≤', '')) <= version;

const has = (support, version) =>
  [support]
    .flat()
    .filter(({ flags, prefix, alternative_name }) => !flags && !prefix && !alternative_name)
    .some(
      (span) => reached(span.version_added, version) && !reached(span.version_removed, version),
    );

/**
 * Maps the path of each global and member that one of the browsers lacks, such as
 * `Blob.prototype.bytes`, to those that lack it. Members come before their owners.
 */
export function missingFeatures(versions = oldestVersions) {
  const missing = new Map();

  function note(path, feature) {
    const lacking = Object.entries(versions)
      .filter(
        ([name, version]) => feature?.__compat && !has(feature.__compat.support[name], version),
      )
      .map(([name, version]) => `${data.browsers[name].name} ${version}`);
    if (lacking.length > 0) missing.set(path, lacking);
  }

  function membersOf(owner) {
    return Object.entries(owner).flatMap(([key, feature]) => {
      const [, name, isStatic] = MEMBER.exec(key) ?? [];
      return name ? { name, isStatic, feature } : [];
    });
  }

  /** For these the data does not say which members are static. */
  function noteBuiltIn(path, builtIn) {
    for (const { name, feature } of membersOf(builtIn)) {
      if (path.split('.').at(-1) === name) continue;
      if (/^[A-Z]/.test(name)) {
        noteBuiltIn(`${path}.${name}`, feature);
      } else {
        note(`${path}.${name}`, feature);
        note(`${path}.prototype.${name}`, feature);
      }
    }
    // The prototype of iterators is far older than the global that names it.
    note(path, path === 'Iterator' ? builtIn.Iterator : builtIn);
  }

  for (const { name, feature } of membersOf(data.javascript.builtins)) noteBuiltIn(name, feature);
  noteBuiltIn('WebAssembly', data.webassembly.api);

  for (const { name: owner, feature: api } of membersOf(data.api)) {
    const members = /^[A-Z]|^console$/.test(owner) ? membersOf(api) : [];
    for (const { name, isStatic, feature } of members.filter(({ name }) => name !== owner)) {
      if (owner === 'Window') note(name, feature);
      else note(isStatic ? `${owner}.${name}` : `${owner}.prototype.${name}`, feature);
    }
    note(owner, api);
  }
  return missing;
}
