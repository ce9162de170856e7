import {useState} from 'react';

import {usePlatform} from '../../../platform';
import {downloadReport, getReportSummary} from '../../../services/api/reports';
import {useApiMutation} from '../../../services/api/useApiMutation';

/** Return a mutation that downloads and shares a report, and the bytes that it has received so far. */
export function useReportExport() {
  const {downloadAndShareFile} = usePlatform();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const exportReport = useApiMutation(async (http, params) => {
    setReceivedBytes(0);
    const {fileName, rowCount} = await getReportSummary(http, params);
    const transfer = request =>
      downloadAndShareFile({...request, fileName, mimeType: 'text/csv', onProgress: setReceivedBytes});
    const {outcome} = await downloadReport(http, {...params, transfer});
    return {fileName, rowCount, outcome};
  });
  return {exportReport, receivedBytes};
}
