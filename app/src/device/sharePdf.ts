import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function sharePdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
