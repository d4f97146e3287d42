import { button, type Page } from './fixtures';

/** Opens the menu of a material or a subject, and chooses from it. */
export async function chooseFromMenu(page: Page, title: string, action: string) {
  await button(page, `More options for ${title}`).click();
  await button(page, action).click();
}

/** The sizes of the book files that the browser holds, for all accounts. */
export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const sizes: number[] = [];
    for await (const folder of (
      await root.getDirectoryHandle('books', { create: true })
    ).values()) {
      for await (const entry of (folder as FileSystemDirectoryHandle).values()) {
        // One that is being deleted just now cannot be read.
        const file = await (entry as FileSystemFileHandle).getFile().catch(() => undefined);
        sizes.push(file?.size ?? -1);
      }
    }
    return sizes;
  });
