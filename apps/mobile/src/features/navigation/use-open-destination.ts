import { router, usePathname, useSegments, type Href } from 'expo-router';
import { TAB_DESTINATIONS } from './destinations';

/** Returns a navigate function that returns to the mounted tabs instead of stacking a second set. */
export function useOpenDestination(): (href: Href) => void {
  const segments: string[] = useSegments();
  const currentPathname = usePathname();
  const isAboveTabs = !segments.includes('(tabs)');
  return (href) => {
    const pathname = typeof href === 'string' ? href : href.pathname;
    const isTab = TAB_DESTINATIONS.some((destination) => destination.href === pathname);
    if (isTab && (isAboveTabs || currentPathname.startsWith(`${pathname}/`)))
      router.dismissTo(href);
    else router.navigate(href);
  };
}
