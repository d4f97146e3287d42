let languageTag = 'en-US';

export function setDeviceLocale(tag: string) {
  languageTag = tag;
}

export const getLocales = () => [
  { languageTag, languageCode: languageTag.split('-')[0], regionCode: languageTag.split('-')[1] },
];

export const useLocales = getLocales;
