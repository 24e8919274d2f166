export { ExportError } from './export-error';
export { exportVideo, type Clip } from './export-video';
export type { FileAccess, RandomAccessReader, RandomAccessWriter } from './file-access';
export { findFormatDifference, type FormatDifference, type VideoFormat } from './video-format';
export { hasCompleteAudio, readVideoDurationSec, readVideoFormat } from './video-input';
