import type { PrintablePage } from './summary-page';

/** In a browser expo-print would print the app itself, so the page gets a frame of its own. */
export async function printPage({ title, html }: PrintablePage): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((onload) =>
    document.body.append(Object.assign(frame, { onload, srcdoc: html })),
  );

  // A saved PDF is named after the tab.
  const tabTitle = document.title;
  document.title = title;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = tabTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
}

export const sharePage = null;
