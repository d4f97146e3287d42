/** In a tab of its own, which can neither reach this one nor learn its address. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
