// What Node has and Hermes 250829098 lacks. Code that needs one of these fails here as it would on a phone.
const lacking: [object, string][] = [
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Intl.NumberFormat.prototype, 'formatRange formatToParts'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
  [Object.getPrototypeOf(Uint8Array.prototype), 'toReversed toSorted with'],
  [ArrayBuffer.prototype, 'resize transfer'],
];

for (const [owner, names] of lacking) {
  for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
}
