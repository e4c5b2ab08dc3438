import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { dropHandouts, handoutFolder } from './handouts';
import type { PrintablePage } from './summary-page';
import { PAGE_MARGIN_POINTS as margin } from './summary-style';

// iOS takes no margins from the page's style.
const margins = { top: margin, right: margin, bottom: margin, left: margin };

async function makePdf({ title, html }: PrintablePage): Promise<string> {
  const made = await printToFileAsync({ html, margins });
  dropHandouts();
  handoutFolder().create();
  const named = new File(handoutFolder(), `${title.match(/[\p{L}\p{N}]+/gu)?.join('-')}.pdf`);
  await new File(made.uri).move(named);
  return named.uri;
}

export async function printPage(page: PrintablePage): Promise<void> {
  await printAsync({ uri: await makePdf(page) }).catch((error: { code?: string }) => {
    // That is how iOS says that the user closed the print sheet.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Null where the print dialog is the only way to a PDF. */
export const sharePage: typeof printPage | null = async (page) =>
  shareAsync(await makePdf(page), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: page.title,
  });
