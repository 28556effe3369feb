// Chromium keeps the caret of a field that was left. Once that field has gone, each tap and frame searches the whole
// page for a place to put it, hidden screens included.
addEventListener('focusout', ({ target }) => {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  // The field stays the active one when it is the window that is left.
  if (isField && document.activeElement !== target) getSelection()?.removeAllRanges();
});
