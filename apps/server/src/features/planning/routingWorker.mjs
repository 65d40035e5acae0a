// A worker thread does not inherit the TypeScript loader of its parent.
import { register } from 'tsx/esm/api';

register();
const { runRoutingTask } = await import('./routingTasks.ts');

export default runRoutingTask;
