/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ReportRequest']} params
 * @returns {Promise<Schemas['ReportSummary']>}
 */
export function getReportSummary(http, params) {
  return http.get('/reports/summary', params);
}

/** @param {{transfer: Function} & Schemas['ReportRequest']} request See `createTransport` for `transfer`. */
export function downloadReport(http, {transfer, ...params}) {
  return http.get('/reports', params, {transfer});
}
