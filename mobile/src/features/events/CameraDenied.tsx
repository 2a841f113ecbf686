import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { openAppSettings } from '../../services/appSettings';

interface CameraDeniedProps {
  message: string;
}

/** Says what the camera was wanted for, with the way to allow it. */
export const CameraDenied = ({ message }: CameraDeniedProps) => {
  const [directions, setDirections] = useState<string>();
  const open = async () => setDirections(await openAppSettings());
  return (
    <>
      <Banner
        icon="videocam-off"
        message={message}
        action={{ label: 'Open settings', onPress: open }}
      />
      <Sheet
        visible={!!directions}
        title="Allow the camera"
        onClose={() => setDirections(undefined)}
      >
        <Txt tone="second">{directions}</Txt>
      </Sheet>
    </>
  );
};
