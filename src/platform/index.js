import {createContext, useContext} from 'react';

/**
 * `file` is what FormData uploads; `previewUri` is what an <Image> shows.
 * @typedef {{file: Blob | object, previewUri: string}} PickedPhoto
 * @typedef {{code: string, codeVerifier: string}} Grant
 * @typedef {{fileName: string, mimeType: string, content: ArrayBuffer}} ExportedFile
 * @typedef {{url: string, headers: object, fileName: string, mimeType: string, signal: AbortSignal,
 *   onProgress: (byteCount: number) => void}} Download
 * @typedef {{name: string, size: number | null, copyFile: () => Promise<Blob | object>}} PickedDocument
 *
 * How the app reaches the device. Each entry point builds one; a member is null where the device lacks it.
 * @typedef {object} Platform
 * @property {{readTokens: Function, writeTokens: Function, clearTokens: Function}} tokenStorage
 * @property {import('@react-native-async-storage/async-storage').AsyncStorage} keyValueStorage
 * @property {(name: string, task: () => Promise) => Promise} runExclusive
 *   A lock shared by everything that uses `keyValueStorage`. It is not reentrant.
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribeToConnectivity
 *   Reports the current state and every change.
 * @property {{sources: ('camera' | 'gallery')[], pickPhoto: (source) => Promise<PickedPhoto | null>}} photoPicker
 *   `pickPhoto` resolves to null if the user cancels, and rejects with a PermissionDeniedError.
 * @property {() => Promise<void>} removeTemporaryFiles Deletes picked photos and shared files.
 * @property {(content: {title: string, text: string}) => Promise<'shared' | 'copied' | 'canceled'>} shareText
 * @property {(file: ExportedFile) => Promise<'shared' | 'downloaded' | 'canceled'>} shareFile
 *   iOS presents the share sheet over the top Modal, so a BottomSheet must stay open until this settles.
 * @property {(download: Download) => Promise<{status: number, contentType?: string, file?: object}>} downloadFile
 *   Rejects if the transfer is incomplete or aborted. On a phone, the content never passes through memory.
 * @property {(file: object) => Promise<'shared' | 'downloaded' | 'canceled'>} shareDownloadedFile
 *   Like `shareFile`, for the `file` of a download with status 200.
 * @property {() => Promise<PickedDocument | null>} pickSpreadsheet
 *   `copyFile` resolves to what FormData uploads, which later changes to the original do not affect.
 * @property {((receipt: import('../utils/receipt').Receipt) => void) | null} printReceipt
 * @property {{requestPermission: () => Promise<boolean>, CameraView: Function} | null} cameraScanner
 *   `CameraView` takes `isTorchOn`, `onReady({hasTorch})`, `onCodesInView(codes)` and `onError`.
 * @property {Function} KeyboardScanner A component that calls `onScan(code)` while no text field has focus.
 * @property {Function} KeyboardScannerProvider A component that wraps every screen with a `KeyboardScanner`.
 * @property {Function | null} TimePicker
 *   Open while it is rendered. Takes `value` and `onChange(value)` in minutes after midnight, `onClose`,
 *   `isDark`, and `renderSheet(picker)` for a picker that has no dialog of its own.
 * @property {(request: {apiUrl: string, providerId: string}) => Promise<Grant | null>} authorizeWithProvider
 *   Shows the provider's sign-in page. Resolves to null if the user declines.
 * @property {((path: string) => void) | null} openPhoneApp In a phone's browser, opens `path` in the app.
 * @property {(() => void) | null} openSystemSettings
 * @property {(appearance: 'system' | 'light' | 'dark') => void} applyAppearance
 *   Sets the theme of what the system draws: pickers, share sheets, scroll bars and the navigation bar.
 * @property {() => void} hideSplashScreen
 */

export const PlatformContext = createContext(null);

/** @returns {Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}

export class PermissionDeniedError extends Error {
  /** @param {'camera' | 'gallery'} resource */
  constructor(resource) {
    super(`Permission denied for resource "${resource}"`);
    this.name = 'PermissionDeniedError';
    this.resource = resource;
  }
}
