import type { Download } from '../../api/Api';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { toast } from '../../components/toasts';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useWideScreen } from '../../hooks/useWideScreen';
import { shareFile } from '../../services/sharing';

interface ShareCsvButtonProps {
  fetchCsv: () => Promise<Download>;
}

const onError = ({ message }: Error) => toast.bad('The CSV could not be shared', message);

/** Hands a file to the phone's share sheet or the browser's downloads. */
export const ShareCsvButton = ({ fetchCsv }: ShareCsvButtonProps) => {
  const { mutate, isPending: busy } = useOnlineAction('Sharing a report', async () =>
    shareFile(await fetchCsv()),
  );
  const onPress = () => mutate(undefined, { onError });
  const button = { icon: 'share-outline', label: 'Share CSV', busy, onPress } as const;
  return useWideScreen() ? (
    <Button size="small" {...button} />
  ) : (
    <IconButton tone="accent" {...button} />
  );
};
