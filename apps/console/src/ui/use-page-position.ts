import { useEffect, useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import { NavigationType, useLocation, useNavigationType } from 'react-router';

/** History state that makes a navigation restore its page's position, as Back does. */
export interface ReturnState {
  isReturning?: boolean;
}

interface PagePosition {
  scrollY: number;
  focusedHref: string | null;
}

const positionsByPathname = new Map<string, PagePosition>();

function readPosition(): PagePosition {
  const focusedHref = document.activeElement?.closest('main a')?.getAttribute('href') ?? null;
  return { scrollY: window.scrollY, focusedHref };
}

function findUniqueLink(href: string | null | undefined): HTMLElement | undefined {
  const links = [...document.querySelectorAll<HTMLElement>('main a')].filter(
    (link) => link.getAttribute('href') === href,
  );
  return links.length === 1 ? links[0] : undefined;
}

/**
 * Opens a page at its top with the focus on `headingRef`, or on a return, where it was left.
 * The browser cannot restore the position, because the content loads after the navigation.
 */
export function usePagePosition(headingRef: RefObject<HTMLElement | null>): void {
  const location = useLocation();
  const { pathname } = location;
  const navigationType = useNavigationType();

  const applyPosition = useEffectEvent(() => {
    const { isReturning } = (location.state ?? {}) as ReturnState;
    const shouldRestore = isReturning || navigationType === NavigationType.Pop;
    const position = shouldRestore ? positionsByPathname.get(pathname) : undefined;
    const focusedField = document.querySelector<HTMLElement>('form input:focus');
    const focusTarget = findUniqueLink(position?.focusedHref) ?? focusedField ?? headingRef.current;
    focusTarget?.focus({ preventScroll: true });
    window.scrollTo(0, position?.scrollY ?? 0);
  });
  useEffect(() => applyPosition(), [pathname]);

  // A layout effect's cleanup runs while the page's content is still in the document.
  useLayoutEffect(() => () => void positionsByPathname.set(pathname, readPosition()), [pathname]);
}
