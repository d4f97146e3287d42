import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFilled } from './share';

/** HTML that draws its own pages and margins, on paper of this size in points. */
export interface PrintJob {
  name: string;
  html: string;
  width: number;
  height: number;
}

export async function sharePdf({ name, html, width, height }: PrintJob): Promise<void> {
  // Android would otherwise apply the phone's text size, and rows would run off their pages.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  await shareFilled({ name, mimeType: 'application/pdf', uti: 'com.adobe.pdf' }, (file) =>
    new File(uri).move(file),
  );
}
