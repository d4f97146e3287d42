export function nameModal(view: unknown, name: string): void {
  if (view instanceof Element) view.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
