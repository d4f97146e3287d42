import type { Paper } from '@textbook/gradebook';
import { getLocales } from 'expo-localization';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The paper that printers hold where the device is. */
export const localPaper = (): Paper =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';
