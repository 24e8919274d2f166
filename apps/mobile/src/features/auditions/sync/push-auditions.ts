import { getErrorCode, type ApiErrorCode } from '../../../api/api-error';
import type { ApiClient } from '../../../api/api-client';
import { sendAudition, sendDeletion } from '../../../api/audition-api';
import type { UserScope } from '../../../app/user-scope';
import { isAudition, type AuditionVersion, type SyncStatus } from '../audition-record';
import { getAuditionStore } from '../audition-store';

/** The errors that one record can cause. Any other error would recur for the next record, so it ends the push. */
const SYNC_STATUS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, SyncStatus>> = {
  invalid_request: 'invalid',
  too_large: 'invalid',
  audition_limit: 'over_limit',
  internal_error: 'pending',
};

async function pushVersion(api: ApiClient, version: AuditionVersion, signal: AbortSignal): Promise<SyncStatus> {
  try {
    await (isAudition(version) ? sendAudition(api, version, signal) : sendDeletion(api, version, signal));
    return 'synced';
  } catch (error) {
    const syncStatus = SYNC_STATUS_BY_ERROR_CODE[getErrorCode(error)];
    if (syncStatus === undefined) throw error;
    return syncStatus;
  }
}

/** Sends every unsynced record, also one that was rejected before. */
export async function pushAuditions(scope: UserScope, signal: AbortSignal): Promise<{ hasServerError: boolean }> {
  const { activeRecords, completePush } = getAuditionStore(scope).getState();
  let hasServerError = false;

  for (const { version } of activeRecords.filter(({ syncStatus }) => syncStatus !== 'synced')) {
    const syncStatus = await pushVersion(scope.api, version, signal);
    if (syncStatus === 'pending') hasServerError = true;
    else completePush(version, syncStatus);
  }
  return { hasServerError };
}
