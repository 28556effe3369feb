interface Hold {
  state: unknown;
  href: string;
  mayLeave: () => Promise<boolean>;
}

let hold: Hold | null = null;

// Chromium calls a window's listeners in the order in which they were added, capturing or not, so the root
// layout imports this before the router adds its own.
addEventListener('popstate', async (event) => {
  if (!hold || location.href === hold.href) return;
  event.stopImmediatePropagation();
  history.pushState(hold.state, '', hold.href);
  if (!(await hold.mayLeave())) return;
  hold = null;
  history.back();
});

/**
 * Keeps the browser on this page until `mayLeave` says yes, or the returned function is called. The router
 * answers Back by resetting its root, which removes a nested screen, and its typing, without asking it.
 */
export function holdBrowserBack(mayLeave: () => Promise<boolean>): () => void {
  const place = () => ({ state: history.state, href: location.href });
  const own = { ...place(), mayLeave };
  hold = own;
  // A screen that opens on a kept draft is held before the router gives it its address.
  const addressed = setTimeout(() => Object.assign(own, place()));
  return () => {
    clearTimeout(addressed);
    if (hold === own) hold = null;
  };
}
