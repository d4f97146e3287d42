import { Platform } from 'react-native';
import { AndroidPage } from './pdf/AndroidPage';
import { IosPage } from './pdf/IosPage';
import type { PdfAbilities } from './pdf/types';

const android = Platform.OS === 'android';

export const pdfAbilities: PdfAbilities = { neighbours: false, closeUps: android };

/** A page on a phone. Mount it once for a file, and change `page`. */
export const PdfPage = android ? AndroidPage : IosPage;
