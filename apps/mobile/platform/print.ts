import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFilled } from './share';

/** HTML for paper of this size in points. */
export interface PrintJob {
  name: string;
  html: string;
  width: number;
  height: number;
  /** That of its `@page` rule, which iOS ignores. Left out, the HTML draws its own pages. */
  margin?: number;
}

async function print({ html, width, height, margin }: PrintJob): Promise<File> {
  const margins = margin ? { top: margin, right: margin, bottom: margin, left: margin } : undefined;
  // Android would otherwise apply the phone's text size, and rows would run off their pages.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  return new File(uri);
}

export async function sharePdf(job: PrintJob): Promise<void> {
  const printed = await print(job);
  const type = { name: job.name, mimeType: 'application/pdf', uti: 'com.adobe.pdf' };
  await shareFilled(type, (file) => printed.move(file));
}

/** The PDF itself, with no copy left on the device. Absent in browsers. */
export const printToBytes: ((job: PrintJob) => Promise<Uint8Array>) | undefined = async (job) => {
  const printed = await print(job);
  try {
    return await printed.bytes();
  } finally {
    printed.delete();
  }
};
