import { NotYetRead } from '../../features/admin/NotYetRead';
import { ThresholdsForm } from '../../features/admin/ThresholdsForm';
import { useYardSetup } from '../../features/yard/useYardSetup';
import type { ScreenProps } from '../../navigation/routes';

/** When the center's trips count as late, and when detention starts. */
export const AdminThresholdsScreen = ({ navigation }: ScreenProps<'AdminThresholds'>) => {
  const setup = useYardSetup();
  if (!setup.data) return <NotYetRead title="Thresholds" read={setup} />;
  return (
    <ThresholdsForm thresholds={setup.data.thresholds} onDone={() => navigation.popTo('Admin')} />
  );
};
