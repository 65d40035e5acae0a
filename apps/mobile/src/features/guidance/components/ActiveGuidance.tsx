import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { ConfirmDialog } from '../../../shared/components';
import { useGuidanceService } from '../hooks/useGuidanceService';
import { useGuidanceSession } from '../hooks/useGuidanceSession';
import { useScreenWakeLock } from '../hooks/useScreenWakeLock';
import { GuidanceLayout } from './GuidanceLayout';

const DEADLINE_CHECK_INTERVAL_MS = 1000;

/** The running trip. End and Android's back button both ask first, since a pocket can press either. */
export function ActiveGuidance(): ReactNode {
  const service = useGuidanceService();
  const session = useGuidanceSession();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  usePreventRemove(true, () => setIsConfirmingEnd(true));
  useScreenWakeLock();

  useEffect(() => {
    const timer = setInterval(() => session.checkDeadlines(), DEADLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  return (
    <>
      <GuidanceLayout onEnd={() => setIsConfirmingEnd(true)} />
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        title="End navigation?"
        message={`You have not reached the finish of “${session.plan.route.title}” yet.`}
        confirmLabel="End"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={() => void service.endGuidance()}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}
