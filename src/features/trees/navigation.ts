import { type Href, router } from 'expo-router';

/** Closes every screen above the tabs. Without history, opens the Tree List. */
export function closeToTabs(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  } else {
    router.replace('/trees');
  }
}

/** Ends a flow of several screens, so that going back from `href` leads to the tabs. */
export function openAboveTabs(href: Href): void {
  closeToTabs();
  router.push(href);
}
