/** Stands in for react-native-maps: plain views that keep their props, and a record of the camera's calls. */
import { fireEvent, screen } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const googleCamera = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };
export const onMapRender = jest.fn();

function MapView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => googleCamera);
  onMapRender();
  return <View testID="google-map" {...props} />;
}

export const reactNativeMaps = {
  __esModule: true,
  default: MapView,
  PROVIDER_GOOGLE: 'google',
  Marker: (props: object) => <View {...props} />,
  Polyline: (props: object) => <View testID="line" {...props} />,
};

/** Jest lays nothing out, so every view that measures itself is told a size: the map a phone's, the rest 100 high. */
export function layOut() {
  for (const view of screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout)) {
    const isMap = view.props.testID === 'map';
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: isMap ? 844 : 100 } } });
  }
}
