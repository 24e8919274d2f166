import { MAX_AUDITION_RECORD_COUNT } from '@rehearsal-reader/contracts';
import type { ReactElement } from 'react';
import type { ApiErrorCode } from '../../../api/api-error';
import { Banner } from '../../../ui/Banner';
import { formatCount } from '../../../ui/format-count';
import type { SyncStatus } from '../audition-record';
import { useAuditionStore } from '../audition-store';
import { useSyncStore } from '../sync/sync-store';

function useRecordCount(syncStatus: SyncStatus): number {
  return useAuditionStore((state) => state.activeRecords.filter((record) => record.syncStatus === syncStatus).length);
}

function describeFailure(errorCode: ApiErrorCode, pendingCount: number): string {
  const cause = errorCode === 'offline' ? 'No connection.' : "Couldn't sync just now.";
  return pendingCount === 0
    ? `${cause} You can still log auditions, and they'll sync later.`
    : `${cause} ${formatCount(pendingCount, 'change')} saved on this phone will sync automatically.`;
}

/** Reports every record that is not on the server, and why. Renders nothing while sync is healthy. */
export function SyncBanners({ onRetry }: { onRetry: () => void }): ReactElement {
  const errorCode = useSyncStore((state) => state.errorCode);
  const unreadableCount = useAuditionStore((state) => state.getUnreadableCount());
  const pendingCount = useRecordCount('pending');
  const invalidCount = useRecordCount('invalid');
  const overLimitCount = useRecordCount('over_limit');

  return (
    <>
      {errorCode !== null && (
        <Banner message={describeFailure(errorCode, pendingCount)} action={{ label: 'Try now', onPress: onRetry }} />
      )}
      {overLimitCount > 0 && (
        <Banner
          tone="error"
          message={`Your account has reached its limit of ${MAX_AUDITION_RECORD_COUNT.toLocaleString('en')} auditions, counting deleted ones. New ones stay only on this phone.`}
        />
      )}
      {invalidCount > 0 && (
        <Banner
          tone="error"
          message={`Our server didn't accept ${formatCount(invalidCount, 'change')}. Nothing is lost: check the details and save again, or update the app.`}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          message={`Couldn't open ${formatCount(unreadableCount, 'audition')}. Nothing was deleted: try updating the app.`}
        />
      )}
    </>
  );
}
