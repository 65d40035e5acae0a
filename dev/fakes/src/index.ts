export { createCanvasMapView } from './canvas-map';
export { connectSimulation } from './connectSimulation';
export { createFakeDevice } from './createFakeDevice';
export { InMemoryFileStore } from './InMemoryFileStore';
export { FakeTokenStore } from './inMemoryStores';
export { SimulatedLocationSource } from './SimulatedLocationSource';
export { SimulationPanel } from './SimulationPanel';
