// A worker thread does not inherit the TypeScript loader of its parent.
import { register } from 'tsx/esm/api';

register();
const { runParseTask } = await import('./parseTask.ts');

export default runParseTask;
