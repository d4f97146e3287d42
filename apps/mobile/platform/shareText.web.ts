/** Phone browsers have a share sheet; many desktop ones do not. */
export const canShareText = 'share' in navigator;

export async function shareText(text: string): Promise<void> {
  try {
    // eslint-disable-next-line browsers/supported-features -- offered only where `canShareText`
    await navigator.share({ text });
  } catch (error) {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) throw error;
  }
}
