import type { ReactElement } from 'react';
import { useSaveGuard } from '../../../app/use-save-guard';
import { OptionSheet } from '../../../ui/OptionSheet';
import { STATUS_OPTIONS } from '../audition-labels';
import { useAuditionStore } from '../audition-store';

export function StatusSheet({ auditionId, onClose }: { auditionId: string; onClose: () => void }): ReactElement | null {
  const audition = useAuditionStore((state) => state.getAudition(auditionId));
  const saveAudition = useAuditionStore((state) => state.saveAudition);
  const guardSave = useSaveGuard();
  if (audition === null) return null;

  return (
    <OptionSheet
      label={audition.project}
      options={STATUS_OPTIONS}
      value={audition.status}
      onChange={(status) => {
        if (status !== audition.status) guardSave(() => saveAudition(auditionId, { ...audition, status }));
      }}
      onClose={onClose}
    />
  );
}
