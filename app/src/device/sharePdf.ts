import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Where expo-print writes, on both platforms. */
const printFolder = (): Directory => new Directory(Paths.cache, 'Print');

/** Shares a page as a PDF named after `title`. The file stays until Sign out, as the other app may read it late. */
export async function sharePdf(html: string, title: string): Promise<void> {
  const file = new File((await printToFileAsync({ html })).uri);
  const name = title.replace(/[\s/\\:*?"<>|%#]+/g, ' ').trim();
  await file.move(new File(printFolder(), `${name}.pdf`), { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

export async function eraseSharedPdfs(): Promise<void> {
  const folder = printFolder();
  if (folder.exists) folder.delete();
}
