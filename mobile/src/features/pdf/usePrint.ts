import type { Download } from '../../api/Api';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { shareFile } from '../../services/sharing';

/** Fetches a PDF, and hands it to the phone's share sheet or the browser's downloads. */
export const usePrint = <Input = void>(fetchPdf: (input: Input) => Promise<Download>) =>
  useOnlineAction('Printing', async (input: Input) => shareFile(await fetchPdf(input)));
