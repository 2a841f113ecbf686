import { useYardSetup } from '../../data/cache/useYardSetup';
import { QueryFallback } from '../../features/admin/QueryFallback';
import { ThresholdsForm } from '../../features/admin/ThresholdsForm';
import type { ScreenProps } from '../../routes';

/** When the center's trips count as late, and when detention starts. */
export const AdminThresholdsScreen = ({ navigation }: ScreenProps<'AdminThresholds'>) => {
  const setup = useYardSetup();
  if (!setup.data) return <QueryFallback title="Thresholds" read={setup} />;
  return (
    <ThresholdsForm thresholds={setup.data.thresholds} onDone={() => navigation.popTo('Admin')} />
  );
};
