import type * as VideoExport from '@rehearsal-reader/video-export';

/** A static import would evaluate all of mediabunny at each launch. */
export function loadVideoExport(): Promise<typeof VideoExport> {
  return import('@rehearsal-reader/video-export');
}
