// Installs the loader of split bundles.
import 'expo';

/** The page loads itself in a frame, so that the app measures a window of a phone's size. */
function showShell(): void {
  const template = document.querySelector<HTMLTemplateElement>('#shell');
  document.body.className = 'shell';
  document.body.replaceChildren(template?.content ?? '');
}

if (window.parent === window) {
  showShell();
} else {
  void import('./startPreview').then(({startPreview}) => startPreview());
}
