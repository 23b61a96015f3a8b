import type { LocalFile } from '@/services/types';

/** Shows what a fake was handed, over the app. */
export function showOutput(lines: readonly string[], file?: LocalFile): void {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Fake service output';
  dialog.style.cssText = 'width: 90vw; max-width: 860px; font: 14px sans-serif';
  dialog.addEventListener('close', () => dialog.remove());

  for (const textContent of lines) {
    dialog.append(Object.assign(document.createElement('p'), { textContent }));
  }
  if (file) {
    const download = file.name.replace(/\.pdf$/, '.html');
    const link = Object.assign(document.createElement('a'), {
      href: file.uri,
      download,
      textContent: file.name,
    });
    const frame = Object.assign(document.createElement('iframe'), {
      src: file.uri,
      title: file.name,
    });
    frame.style.cssText = 'display: block; width: 100%; height: 55vh; margin: 8px 0';
    dialog.append(link, frame);
  }
  dialog.append(
    Object.assign(document.createElement('button'), {
      textContent: 'Close',
      onclick: () => dialog.close(),
    }),
  );

  document.body.append(dialog);
  dialog.showModal();
}
