import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import {usePlatform} from '../../../platform';
import {downloadReport, getReportSummary} from '../../../services/api/reports';
import {useApiMutation} from '../../../services/api/useApiMutation';

/** Downloads and shares a report. Leaving the screen cancels it, so no share sheet opens over another one. */
export function useReportExport() {
  const {downloadFile, shareDownloadedFile} = usePlatform();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const abortController = useRef(null);

  const {mutate, reset, variables, data, error, isPending} = useApiMutation(
    async (http, {params, signal}) => {
      const {fileName, rowCount} = await getReportSummary(http, params);
      const transfer = request =>
        downloadFile({...request, fileName, mimeType: 'text/csv', signal, onProgress: setReceivedBytes});
      const file = await downloadReport(http, {...params, transfer});
      return {fileName, rowCount, outcome: signal.aborted ? 'canceled' : await shareDownloadedFile(file)};
    },
  );

  function startExport(params) {
    abortController.current?.abort();
    abortController.current = new AbortController();
    setReceivedBytes(0);
    mutate({params, signal: abortController.current.signal});
  }

  const cancelExport = useCallback(() => {
    abortController.current?.abort();
    reset();
  }, [reset]);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  return {
    startExport,
    cancelExport,
    params: variables?.params,
    result: data,
    error,
    isPending,
    receivedBytes,
  };
}
