import {create, TIMEOUT_ERROR} from 'apisauce';

import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

const UNREACHABLE_ERROR = {code: 'unreachable', message: "Can't reach server"};
const INTERRUPTED_ERROR = {code: 'download_interrupted', message: 'The download didn’t finish'};
const DOWNLOAD_ERRORS = {
  401: {code: 'invalid_token', message: 'Sign in again to continue.'},
  403: {code: 'forbidden', message: 'You don’t have access to this file.'},
  404: {code: 'not_found', message: 'This file no longer exists.'},
  429: {code: 'rate_limited', message: 'That’s too many downloads for now. Try again later.'},
};

function isApiContentType(contentType) {
  return !/^text\/(html|plain)/.test(contentType ?? 'text/plain');
}

/** A captive portal or a proxy can answer in the API's place, with any status. */
function isApiResponse(response) {
  if (response.ok) {
    return response.status === 204 || isApiContentType(response.headers['content-type']);
  }
  return typeof response.data?.code === 'string' && typeof response.data.message === 'string';
}

function isTimeout(response) {
  return response.problem === TIMEOUT_ERROR || response.originalError?.code === 'ETIMEDOUT';
}

/** The error body of a download is not parsed, so the error follows from its `status`. */
function buildDownloadError(status, contentType) {
  const isKnownRefusal = status in DOWNLOAD_ERRORS && isApiContentType(contentType);
  return new ApiError(isKnownRefusal ? {...DOWNLOAD_ERRORS[status], status} : UNREACHABLE_ERROR);
}

async function runTransfer(transfer, request) {
  const {status, contentType, file} = await transfer(request).catch(() =>
    Promise.reject(new ApiError(INTERRUPTED_ERROR)),
  );
  if (status !== 200 || !isApiContentType(contentType)) {
    throw buildDownloadError(status, contentType);
  }
  return file;
}

/**
 * Return `sendRequest(config)`, which resolves to the response body or rejects with an ApiError.
 * With `stampsSentAt`, the body gets the device's time as `sentAt` here, after any token refresh.
 * With `transfer({url, headers})`, that function makes the request as the platform's `downloadFile` does.
 */
export function createTransport({baseUrl, onReachabilityChange}) {
  const client = create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, paramsSerializer: {indexes: null}});

  return async function sendRequest({stampsSentAt = false, transfer, ...config}) {
    if (transfer) {
      return runTransfer(transfer, {url: client.axiosInstance.getUri(config), headers: config.headers});
    }
    const data = stampsSentAt ? {...config.data, sentAt: new Date().toISOString()} : config.data;
    const response = await client.any({...config, data});
    const hasAnswered = isApiResponse(response);
    // The error body of a binary download is not parsed, so it says nothing about reachability.
    if (config.responseType === undefined) {
      onReachabilityChange(hasAnswered);
    }
    if (isTimeout(response)) {
      throw new ApiError({code: 'timeout', message: 'The server is taking too long to answer'});
    }
    if (!hasAnswered) {
      throw config.responseType === undefined
        ? new ApiError(UNREACHABLE_ERROR)
        : buildDownloadError(response.status, response.headers?.['content-type']);
    }
    if (!response.ok) {
      throw new ApiError({...response.data, status: response.status});
    }
    return response.data;
  };
}
