import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';

/** Pull-to-refresh, and a button for where pulling is not possible. Polls show no spinner. */
export const useRefresh = (reload: () => Promise<unknown>) => {
  const { accent } = useTheme().colors;
  const [askedBy, setAskedBy] = useState<'pull' | 'button' | null>(null);

  const refresh = async (by: typeof askedBy) => {
    setAskedBy(by);
    await reload();
    setAskedBy(null);
  };

  return {
    pull: (
      <RefreshControl
        refreshing={askedBy === 'pull'}
        onRefresh={() => void refresh('pull')}
        tintColor={accent}
        colors={[accent]}
      />
    ),
    button: (
      <IconButton
        icon="refresh"
        label="Refresh"
        busy={askedBy === 'button'}
        onPress={() => refresh('button')}
      />
    ),
  };
};
