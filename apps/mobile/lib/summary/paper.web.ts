import type { PrintablePage } from './summary-page';

const FRAME_ID = 'printed-page';

/** In a browser expo-print would print the app itself, so the page gets a frame of its own. */
export async function printPage({ title, html }: PrintablePage): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));

  // A saved PDF is named after the tab.
  const tabTitle = document.title;
  document.title = title;
  frame.contentWindow?.print();
  document.title = tabTitle;
}

export const sharePage = null;
