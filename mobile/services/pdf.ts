import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { handOverPdf, placeForCopy } from './deviceFiles';

const A4_POINTS = { width: 595, height: 842 };

/** `name` becomes the file's, in place of the random one that printing gives it. */
export async function shareAsPdf(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  const named = placeForCopy('printed', `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await handOverPdf(named.uri, name);
}
