import type { PrintJob } from './print';

/** Opens the browser's print dialog, which can also save a PDF. */
export async function sharePdf({ name, html }: PrintJob): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = name;
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Chrome names the saved file after the outer page.
  const { title } = document;
  document.title = name.replace(/\.pdf$/, '');
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = title;
    // Not at once: phones' browsers report the end while they are still reading the frame.
    setTimeout(() => frame.remove(), 60_000);
  });
  frame.contentWindow?.print();
}

/** A browser gives its PDF to the user, never to the page. */
export const printToBytes = undefined;
