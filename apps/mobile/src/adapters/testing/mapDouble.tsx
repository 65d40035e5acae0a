import { Component, createElement } from 'react';

/** Commands that reached a ready map, as `[name, ...arguments]`. */
export const mapCommands = [];

/** Like the library's view, it has no children and drops commands until the map is ready. */
class MapView extends Component {
  state = { isReady: false };

  recordCommand(...command) {
    if (this.state.isReady) mapCommands.push(JSON.parse(JSON.stringify(command)));
  }

  setCamera = (camera) => this.recordCommand('setCamera', camera);
  animateCamera = (camera) => this.recordCommand('animateCamera', camera);
  fitToCoordinates = (coordinates) => this.recordCommand('fitToCoordinates', coordinates);
  getCamera = async () => ({ altitude: 1000 });

  render() {
    const { children, onMapReady, ...props } = this.props;
    const handleReady = () => this.setState({ isReady: true }, onMapReady);
    return createElement(
      'NativeMap',
      { ...props, testID: 'native-map', onMapReady: handleReady },
      this.state.isReady && children,
    );
  }
}

export const reactNativeMaps = {
  __esModule: true,
  default: MapView,
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
};
