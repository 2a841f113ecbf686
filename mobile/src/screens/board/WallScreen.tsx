import { tidyCode } from '@outgate/domain';
import { useEffect } from 'react';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { InLiveCenter } from '../../data/cache/InCenter';
import { useYard } from '../../data/cache/useYard';
import { WallScreenButton } from '../../features/admin/WallScreenControls';
import { Wall } from '../../features/board/wall/Wall';
import type { ScreenProps } from '../../routes';

/** The wall view of the center that its address names. */
export const WallScreen = ({ navigation, route: { params } }: ScreenProps<'Wall'>) => {
  const { center: own, centers, isWall } = useYard();
  const code = params?.center;
  const center = code ? centers.find((each) => each.code === tidyCode(code)) : own;
  // A wall screen starts here, so Board opens above it and has a way back.
  const toBoard = () => navigation.navigate('Board', undefined, { pop: true });

  useEffect(() => {
    if (!code) navigation.setParams({ center: own.code });
  }, [code, navigation, own.code]);

  if (!center) {
    return (
      <Screen title="Wall view">
        <Blank
          icon="business-outline"
          title={`You have no access to a center ${code}`}
          message="Check the address, or ask a supervisor of that center."
          action={{ label: 'Go to Board', onPress: toBoard }}
        />
      </Screen>
    );
  }

  const actions = (
    <>
      <Button label="Board" variant="bare" size="small" onPress={toBoard} />
      {isWall && (
        <Button
          label="Docks"
          variant="bare"
          size="small"
          onPress={() => navigation.navigate('Docks')}
        />
      )}
      <WallScreenButton />
    </>
  );
  return (
    <InLiveCenter centerId={center.id}>
      <Wall actions={actions} />
    </InLiveCenter>
  );
};
