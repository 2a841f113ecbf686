// Import this before the app: it stands in for the camera, the gallery and the image editor.
import { act } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** A "photo" in the cache, whose content is its size. */
export const photoFile = (width = 3024, height = 4032, format = 'jpeg') => {
  const file = new File(Paths.cache, `${randomUUID()}.${format}`);
  file.create();
  file.write(`${width}x${height}`);
  return file.uri;
};

export const sizeOfPhoto = (uri) => new File(uri).textSync();

export const camera = {
  permission: 'granted',
  timesAsked: 0,
  /** The props of the camera on screen, if there is one. */
  view: undefined,
  gallery: [],
  sees: (...codes) =>
    act(async () => {
      const { onBarcodeScanned } = camera.view;
      for (const data of codes) onBarcodeScanned({ type: 'qr', data });
    }),
};

const mockDevice = { camera, photoFile, sizeOfPhoto };

beforeEach(() => void Object.assign(camera, { permission: 'granted', timesAsked: 0, gallery: [] }));

jest.mock('expo-camera', () => {
  const { createPermissionHook, PermissionStatus } = jest.requireActual('expo-modules-core');
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  const answer = async () => {
    const status = mockDevice.camera.permission;
    return { status, granted: status === 'granted' };
  };
  const ask = () => {
    const { camera } = mockDevice;
    camera.timesAsked++;
    if (camera.permission === 'undetermined') camera.permission = 'granted';
    return answer();
  };
  const show = (view) => void (mockDevice.camera.view = view);

  return {
    PermissionStatus,
    useCameraPermissions: createPermissionHook({ getMethod: answer, requestMethod: ask }),
    CameraView: function CameraView({ ref, ...props }) {
      const [{ onCameraReady }] = useState(props);
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: mockDevice.photoFile() }),
      }));
      useEffect(() => void onCameraReady(), [onCameraReady]);
      useEffect(() => {
        show(props);
        return () => show(undefined);
      });
      return null;
    },
  };
});

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => {
    const { gallery } = mockDevice.camera;
    return { assets: gallery.length > 0 ? gallery.map((uri) => ({ uri })) : null };
  },
}));

// Like the real one, it keeps the proportions, enlarges if told to, and fails on what is no image.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: (uri) => {
      let [width, height] = mockDevice.sizeOfPhoto(uri).split('x').map(Number);
      const editor = {
        release: () => undefined,
        resize: (to) => {
          const scale = to.width ? to.width / width : to.height / height;
          [width, height] = [Math.round(width * scale), Math.round(height * scale)];
          return editor;
        },
        renderAsync: async () => {
          if (!width) throw new Error('Could not load the image');
          const size = [width, height];
          const saveAsync = async ({ format }) => ({ uri: mockDevice.photoFile(...size, format) });
          return { width, height, release: () => undefined, saveAsync };
        },
      };
      return editor;
    },
  },
}));
