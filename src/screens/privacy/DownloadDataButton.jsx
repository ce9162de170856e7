import {Button, ErrorNotice, showToast} from '../../components';
import {usePlatform} from '../../platform';
import {exportData} from '../../services/api/privacy';
import {useApiMutation} from '../../services/api/useApiMutation';

export function DownloadDataButton({variant}) {
  const {shareFile} = usePlatform();
  const download = useApiMutation(async http => {
    const outcome = await shareFile({
      fileName: 'shoplark-your-data.zip',
      mimeType: 'application/zip',
      content: await exportData(http),
    });
    if (outcome === 'downloaded') {
      showToast('Your copy is in your downloads');
    }
  });
  return (
    <>
      <ErrorNotice error={download.error} onRetry={download.mutate} />
      <Button
        label="Download a copy"
        icon="tray-arrow-down"
        variant={variant}
        isLoading={download.isPending}
        onPress={download.mutate}
      />
    </>
  );
}
