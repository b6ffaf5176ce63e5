import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export const EXPORTS_AS: 'pdf' | 'print' = 'pdf';

export async function exportPage(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
