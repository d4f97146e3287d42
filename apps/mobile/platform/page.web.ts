import { z } from 'zod';

const isNear = (a: number, b: number): boolean => Math.abs(a / b - 1) < 0.01;

/**
 * iOS lays its keyboard over the page and slides the page up, header and all. This fits the app to
 * what is left in view. The transform also makes dialogs, which are fixed, fit the body.
 */
function fitAboveKeyboard({ height, scale, pageTop }: VisualViewport): boolean {
  // A page that the user has magnified is theirs to pan.
  const covered = isNear(scale, 1) && !isNear(height, document.documentElement.clientHeight);
  document.body.style.height = covered ? `${height}px` : '';
  document.body.style.transform = covered ? `translateY(${pageTop}px)` : '';
  return covered;
}

export function preparePage(): void {
  // The page's security policy forbids `eval`, and browsers report even zod's probe for it.
  z.config({ jitless: true });

  const viewport = window.visualViewport;
  viewport?.addEventListener('scroll', () => fitAboveKeyboard(viewport));
  viewport?.addEventListener('resize', () => {
    if (fitAboveKeyboard(viewport)) document.activeElement?.scrollIntoView({ block: 'nearest' });
  });
}
